// The words by which headings and labels are known, by topic. A * stands for the rest of a word, and a _
// for a space. Case and accents don't matter.

export const VOCABULARY = {
  start: `in start* *start begin* *beginn from clockin* clockedin checkin timein punchin signin login arriv* on
    von anfang kommen kommt ab van aanvang début* de entrée embauche entrada* inicio inicial desde ingreso
    inizio entrata ingresso dalle från fra ind inn börja* alku* alkaa aloitus* od początek rozpocz* wejście
    příchod začátek kezd* giriş başla* начало приход початок *開始* *出勤* *始業* *开始* *上班* *출근* *시작*`,
  end: `out end ends ended ending endtime enddate *ende finish* stop* to until till clockout* clockedout checkout
    timeout punchout signout logout off left departure départ bis gehen geht tot eind* fin à sortie débauche salida* hasta
    final término saída* fim até fine uscita alle slut* til ut ud loppu* päätt* lopetus* do koniec zakończ*
    wyjście odchod konec vége çıkış bitiş конец окончани* уход кінець *終了* *退勤* *終業* *结束* *下班* *퇴근* *종료*`,
  date: `date dates *date *datum fecha data dato päivämäärä pvm tarih дата *日付* *日期* *年月日* 勤務日 *날짜* 일자`,
  day: `day weekday tag wochentag dag jour día dia giorno päivä dzień den nap gün день 日 曜日`,
  time: `time times timestamp datetime *zeit *zeiten *tijd *tijden tiempo heure horaire* hora horario* ora orario *tid
    aika czas čas время *時刻* shift schicht dienst turno when`,
  hours: `hour* hrs hr h duration length worked *stunden std *dauer arbeitszeit ist istzeit *uren duur gewerkt
    werktijd heures durée horas duración duração ore durata *timmar timer arbetstid arbejdstid arbeidstid
    tunnit työaika godzin* czas_pracy hodin* óra saat час* *時間* *工时* *时长* *시간*`,
  minutes: `min mins minute* minuto* minuti minuut minuuttia minut mn мин* 分 分钟`,
  seconds: `sec secs seconds sekunden`,
  break: `break* *break *breaks lunch* meal* unpaid_time deduct* *pause* *pauze* mittag* repas déjeuner coupure
    descanso* pausa* comida almuerzo colación intervalo almoço pranzo *rast raster paus frokost *tauko tauot
    przerw* přestávka pauza szünet mola перерыв обед перерва *休憩* *休息* *휴게*`,
  without: `less minus excl* without after ohne abzgl abzüglich zonder hors sans sin sem senza`,
  paid: `paid payable net netto* bezahlt* betaald* payé* pagad* pagas pagate retribuit* betal* 実働*`,
  unpaid: `unpaid non_paid not_paid unbezahlt* onbetaald* non_payé* no_pagad* obetal* ubetal*`,
  total: `total* subtotal* sum *summe gesamt* totaal totale summa totalt i_alt yhteensä razem suma celkem toplam
    итого всего *合計* *合计* 합계`,
  regular: `regular reg normal* ordinary basic standard`,
  overtime: `overtime ot dt double* überstunden overuren extra* supp* straordinari* övertid 残業*`,
  planned: `sched* planned plan roster* rota soll* geplant* gepland* prévu* previst* programad* expected target`,
  actual: `actual clock* punch* real réel* ist`,
  rounded: `rounded adjusted utc gmt gerundet*`,
  // Figures about more than this row, or about a part of it.
  aside: `period week* wk month* year* ytd cumul* running balance saldo diff* variance vs night* sunday holiday
    pto sick vacation leave billable rel created modified updated edited approv* submitted exported pay_date
    payday late early travel* drive driving active idle penalt* premium* missed waive* count wochenende woche kw monat
    semaine semana nacht* location gps address device photo source method`,
  daily: `daily day_total`,
  id: `id guid uuid code number no nr num ref`,
  tips: `tip tips tipout* *trinkgeld* fooi* pourboire* propina* gorjeta* mance mancia dricks drikkepenge
    napiw* spropitné tronc чаевые チップ 小费`,
  gratuity: `gratuit* grat`,
  cash: `cash bar bargeld* contant* espèces efectivo dinheiro contanti kontant* declared`,
  card: `card* credit cc non_cash noncash charge* paycheck transaction karte* pin carte cb tarjeta cartão`,
  share: `percent* pct withheld pool* avg average`,
  rate: `rate wage *satz taux tarif* tariffa stawka ставка`,
  hourly: `hourly per_hour per_hr stundenlohn stundensatz uurloon uurtarief taux_horaire por_hora valor_hora
    precio_hora oraria timlön timeløn timelønn tuntipalkka 時給 时薪 시급`,
  money: `pay wages cost* earn* amount salary gross sales revenue income price allowance* voucher* internal fixed lohn verdienst
    betrag gehalt brutto loon bedrag salaire montant importe sueldo salario paga lön løn 給与 usd eur gbp`,
  cents: `cents pence minor`,
  bonus: `bonus* prämie prime bono`,
  job: `job jobs jobcode* employer workplace company arbeitgeber werkgever employeur emploi empresa trabajo
    lavoro jobb praca 勤務先`,
  client: `client customer kunde klant cliente`,
  role: `project* projekt* projet proyecto role position department task activity site venue store where
    place tätigkeit aufgabe poste puesto`,
  note: `note* comment* description* memo remark* text details notiz* bemerkung* kommentar* anmerkung*
    beschreibung opmerking* notitie* remarque* nota* observa* comentario* anteckning* uwagi примечани* 備考 メモ 备注`,
  tags: `tags labels`,
  person: `employee* user* staff worker member person first_name last_name full_name fname lname surname
    mitarbeiter* medewerker salarié employé empleado trabajador funcionário dipendente anställd pracownik 氏名`,
  name: `name naam nom nombre nome namn navn`,
  kind: `type kind status category event action direction pay_code paycode earning_code absence typ art soort tipo`,
  zone: `timezone time_zone tz zeitzone`,
  deleted: `deleted voided`,

  // What a row says of itself.
  leave: `sick sickness sickday pto vacation leave off absent absence furlough bereavement krank* urlaub frei
    ziek* verlof vakantie vrij congé* malad* repos vacaciones baja libre ferie malattia férias folga sjuk*
    semester urlop 有給 休み`,
  holiday: `holiday feiertag feestdag férié festivo`,
  filler: `paid unpaid annual day days pay time public bank personal hours full half`,
  void: `deleted rejected declined denied cancel* void* no_show discarded storniert`,
  resume: `resume* back return* retorno volta regreso retour reprise zurück terug`,
};
