// Spreadsheets as workers keep them. The data is invented, and the answers are model-labelled.

import { readText } from "./support/readText";

const SHEETS = [
  [
    "de-DE",
    `Stundenzettel März 2026\nTag;Datum;Arbeitsbeginn;Arbeitsende;Pause;Arbeitszeit;Soll;Trinkgeld\nMo;02.03.;8:00 Uhr;16:30 Uhr;0,5;8,00;8;1.012,50 €\nDi;03.03.;krank;;;;8;\nSumme;;;;0,5;8;16;`,
    ["03-02 08:00–16:30 b30 t101250"],
  ],
  [
    "de-AT",
    `Jänner 2026\nTag;von;bis;Pause von;Pause bis;Std.\n5.;7:00;15:45;11:30;12:15;8\n6.;Feiertag;;;;`,
    ["01-05 07:00–15:45 b45"],
  ],
  [
    "fr-FR",
    `Jour;Heure de début;Heure de fin;Pause repas;Heures payées;Pourboires\nlundi 2 mars 2026;9h;17h30;0h45;7h45;12,00\nmar. 3 mars 2026;18h15;1h00;;6h45;`,
    ["03-02 09:00–17:30 b45 t1200", "03-03 18:15–01:00"],
  ],
  [
    "es-MX",
    `Fecha,Hora de entrada,Hora de salida,Comida,Horas,Propinas\n2-abr-26,9:00 a. m.,6:00 p. m.,1,8,$150.00\n3-abr-26,2:00 p. m.,10:00 p. m.,0.5,7.5,`,
    ["04-02 09:00–18:00 b60 t15000", "04-03 14:00–22:00 b30"],
  ],
  [
    "pt-BR",
    `Data;Entrada;Saída almoço;Retorno almoço;Saída;Total\n02/03/2026;08:00;12:00;13:00;17:00;08:00`,
    ["03-02 08:00–17:00 b60"],
  ],
  [
    "it-IT",
    `Data;Dalle;Alle;Ore;Mance\n02/03/2026;8.30;17.00;7.30;5\n03/03/2026;14.15;22.00;7.15;`,
    ["03-02 08:30–17:00 b60 t500", "03-03 14:15–22:00 b30"],
  ],
  [
    "nl-NL",
    `Datum;Begintijd;Eindtijd;Pauze (min);Uren;Fooi\nma 2 mrt 2026;09:00;17:00;30;7,5;€ 3,-`,
    ["03-02 09:00–17:00 b30 t300"],
  ],
  ["sv-SE", `Datum;Från;Till;Rast;Timmar\n2026-03-02;07.00;16.00;0.45;8,25`, ["03-02 07:00–16:00 b45"]],
  ["pl-PL", `Data;Od;Do;Przerwa;Godziny\n2 marca 2026;6;14;15 min;7,75`, ["03-02 06:00–14:00 b15"]],
  ["ru-RU", `Дата;Начало;Конец;Обед;Часы\n02.03.2026;9:00;18:00;1:00;8`, ["03-02 09:00–18:00 b60"]],
  [
    "ja-JP",
    `日付,出勤時間,退勤時間,休憩時間,実働時間\n2026年3月2日(月),１８:００,26:00,1:00,7:00`,
    ["03-02 18:00–02:00 b60"],
  ],
  ["ko-KR", `날짜,출근,퇴근,휴게\n2026. 3. 2.,오전 9:00,오후 6:00,60`, ["03-02 09:00–18:00 b60"]],
  [
    "en-US",
    `Date,Time In,Lunch Out,Lunch In,Time Out,Total Hours\n3/16/2026,8:00,12:30,1:00,4:30,8\n3/17/2026,9:00,,,1:00,4`,
    ["03-16 08:00–16:30 b30", "03-17 09:00–13:00"],
  ],
  [
    "en-US",
    `Date,Shift,Cash tips,CC tips,Tip out,Total tips\n3/16/26,4-10:30pm,20,100,15,105\n3/17/26,"11am-2pm, 5pm-9pm",,50,,50`,
    ["03-16 16:00–22:30 t12000", "03-17 11:00–14:00 t5000", "03-17 17:00–21:00"],
  ],
  [
    "en-GB",
    `Date,Start,Finish,Break,Notes\nMon 2nd March,0900,1730,30,\nTue 3rd March,2200,0600,1,went home sick\nWed 4th March,0900,1700,,Sick`,
    ["03-02 09:00–17:30 b30", "03-03 22:00–06:00 b60"],
  ],
  [
    "en-GB",
    `Date,Start,End,Hours,Overtime\n02/03/26,8,18.5,8,2\n03/03/26,9.5,17.75,7.75,`,
    ["03-02 08:00–18:30 b30", "03-03 09:30–17:45 b30"],
  ],
  [
    "en-GB",
    `Date,Start,End,Lunch?,Paid hours\n02/03/26,09:00,17:00,Y,7.5\n03/03/26,09:00,13:00,N,4`,
    ["03-02 09:00–17:00 b30", "03-03 09:00–13:00"],
  ],
  [
    "en-AU",
    `Date,Start,End,Break 1,Break 2,Paid break\n02/03/26,09:00,19:00,15,15,10`,
    ["03-02 09:00–19:00 b30"],
  ],
  ["en-US", `Date,Start,End,Break\n46083,0.375,0.708333333,12:00-12:30`, ["03-02 09:00–17:00 b30"]],
  ["en-GB", `02/03/2026,09:00,17:00\n03/03/2026,22:00,06:00`, ["03-02 09:00–17:00", "03-03 22:00–06:00"]],
  [
    "lt-LT",
    `Diena;Pradžia;Pabaiga;Valandos\n2026-03-02;09:00;17:00;7,5\n2026-03-03;09:00;13:00;4`,
    ["03-02 09:00–17:00 b30", "03-03 09:00–13:00"],
  ],
  [
    "en-US",
    `December 2025\nDate,In,Out\n12/30,9am,5pm\n1/2,noon,midnight`,
    ["2025-12-30 09:00–17:00", "01-02 12:00–00:00"],
  ],
  ["en-US", `Day,Date,In,Out\nTue,03/02/2026,09:00,17:00`, ["02-03 09:00–17:00"]],
  [
    "en-US",
    `Hours 2026\nMarch\nDay,In,Out\n10,09:00,17:00\nApril,,\n12,09:00,17:00`,
    ["03-10 09:00–17:00", "04-12 09:00–17:00"],
  ],
  [
    "es-ES",
    `Junio de 2026\nDía;Entrada;Salida\nlun 1;09:00;17:00\nmar 2;09:00;17:00`,
    ["06-01 09:00–17:00", "06-02 09:00–17:00"],
  ],
  [
    "en-GB",
    `Date,In,Out,Day's hours\n02/03/26,22:00,02:00,7.5\n,02:30,06:00,\n04/03/26,09:00,17:00,7.5`,
    ["03-02 22:00–02:00", "03-03 02:30–06:00", "03-04 09:00–17:00 b30"],
  ],
  [
    "en-US",
    `Date,In,Out,Cash,Credit\n3/16/26,9:00,5:00,$10,$20\n3/17/26,0:00,0:00,,\n3/18/26,14:00,22:00,,`,
    ["03-16 09:00–17:00 t3000", "03-18 14:00–22:00"],
  ],
  [
    "en-US",
    `Date,In,Out,Miles,Department\n3/16/26,09:00,17:00,7.2,100\n3/17/26,09:00,17:00,6.1,100`,
    ["03-16 09:00–17:00", "03-17 09:00–17:00"],
  ],
  [
    "en-GB",
    `Date,Start,End,Break,Payroll hours\n02/03/26,09:00,17:00,0:30 min,7.5\n03/03/26,09:00,13:00,No break,4`,
    ["03-02 09:00–17:00 b30", "03-03 09:00–13:00"],
  ],
  [
    "en-GB",
    `Date,Start,End,Number of hours\n02/03/26,30/12/1899 09:00,30/12/1899 17:00,7.5`,
    ["03-02 09:00–17:00 b30"],
  ],
  [
    "en-US",
    `Date,Start,End,Break\n46083,0.375,0.729166667,0.020833333\n46084,0.916666667,0.25,0`,
    ["03-02 09:00–17:30 b30", "03-03 22:00–06:00"],
  ],
  ["en-US", `Date,Start,AM/PM,End,AM/PM\n3/16/26,9:00,PM,5:00,AM`, ["03-16 21:00–05:00"]],
  ["en-US", `Date,Start,End,Hours,Minutes\n3/16/26,09:00,17:15,7,45`, ["03-16 09:00–17:15 b30"]],
  ["en-US", `Date,Start,End,Hours,Minutes\n3/16/26,09:00,17:15,7.75,465`, ["03-16 09:00–17:15 b30"]],
  ["en-US", `Date,Start,End,Breaks taken,Break time\n3/16/26,09:00,17:00,2,0:30`, ["03-16 09:00–17:00 b30"]],
  ["en-US", `Date,Start,End,Rest break,Meal break\n3/16/26,09:00,17:00,10,30`, ["03-16 09:00–17:00 b30"]],
  ["en-US", `date,start,end,tips_cents\n3/16/26,09:00,17:00,4250`, ["03-16 09:00–17:00 t4250"]],
  [
    "en-US",
    `Date,In,Out,Shift hours,Total unpaid break\n3/16/26,08:00,12:00,4:00,0:30\n3/16/26,12:30,16:00,3:30,`,
    ["03-16 08:00–12:00", "03-16 12:30–16:00"],
  ],
  ...[
    "Timestamp,What day did you work?",
    "Date entered,Shift date",
    "Date paid,Date worked",
    "Hire date,Date",
  ].map((dates) => [
    "en-US",
    `${dates},Start,End\n3/20/2026 9:13:44,3/16/2026,09:00,17:00`,
    ["03-16 09:00–17:00"],
  ]),
  ["en-US", `Start (UTC),End (UTC)\n2026-03-03 04:00,2026-03-03 12:00`, ["03-02 22:00–06:00"]],
  ["en-US", `Start (UTC-6),End (UTC-6)\n2026-03-03 04:00,2026-03-03 12:00`, ["03-03 04:00–12:00"]],
  ["en-US", `Date,Start,End,Active time\n3/16/26,17:00,21:00,2h 45m`, ["03-16 17:00–21:00"]],
  [
    "de-DE",
    `Zeitnachweis\nMuster, Erika\nDatum;Von;Bis;Pause;Ist\n02.03.26;8:00;16:30;0,5;8,0\n`,
    ["03-02 08:00–16:30 b30"],
  ],
];

test.each(SHEETS)("%s: %j", (locale, text, expected) => {
  const currency = /^(en|es)/.test(locale) ? "USD" : "EUR";
  const { question, shifts, records } = readText(text, { locale, currency });
  expect({ question, shifts }).toEqual({ question: null, shifts: expected });
  expect(records.flatMap(({ doubts }) => doubts)).toEqual([]);
});
