// A layout is HTML with {placeholders}. A table row or list item that holds {label} is repeated for each
// earning, and one that holds {tax} for each deduction. {¤name} adds the currency's sign.
const { stubPage } = require("./drawStub");
const { cents, inventPay, sumOf } = require("./inventPay");
const { WORDINGS } = require("./wordings");

const ofKind = (lines, ...kinds) => lines.filter((line) => kinds.includes(line.kind));

function formatsOf({ dates, rateDigits = 2, hoursDigits = 2, clock, locale = "en-US", plain, blank = "" }) {
  const number = (least, most) => (value) =>
    value?.toLocaleString(locale, {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
      useGrouping: !plain,
    }) ?? blank;
  const asClock = (value) =>
    value ? `${Math.floor(value)}:${String(Math.round((value % 1) * 60)).padStart(2, "0")}` : blank;
  return {
    money: number(2, 2),
    rate: number(rateDigits, rateDigits),
    hours: clock ? asClock : number(hoursDigits, Math.max(2, hoursDigits)),
    date: (day) => day.format(dates),
  };
}

function valuesOfLine(line, index, pay, format, layout) {
  const from = pay.start.clone().add(7 * (line.week ?? 0), "days");
  return {
    label: layout.capitals ? line.label.toUpperCase() : line.label,
    code: String(100 + 35 * index),
    hours: format.hours(line.hours),
    rate: format.rate(line.rate),
    lineBase: format.rate(line.kind === "premium" ? line.rate : line.rate && pay.baseRate),
    times: line.times?.toFixed(2) ?? "",
    amount: format.money(line.amount),
    ytd: format.money(line.ytd),
    ytdHours: format.hours(line.ytdHours),
    from: line.amount ? format.date(from) : "",
    to: line.amount ? format.date(line.week === 0 ? from.clone().add(6, "days") : pay.end) : "",
    sum: line.hours ? `${format.hours(line.hours)} ${layout.by} ${format.rate(line.rate)}` : "",
  };
}

function totalsOf(pay, format) {
  const { lines, gross, taxes } = pay;
  const grossYtd = sumOf([...lines, ...pay.earlier], "ytd");
  const [withheld, withheldYtd] = [sumOf(taxes, "amount"), sumOf(taxes, "ytd")];
  const amounts = {
    ...{ gross, grossYtd, withheld, withheldYtd, net: gross - withheld, netYtd: grossYtd - withheldYtd },
    ...{ taxable: gross - taxes.at(-1).amount, taxableYtd: grossYtd - taxes.at(-1).ytd },
  };
  const values = Object.fromEntries(
    Object.entries(amounts).map(([key, value]) => [key, format.money(value)]),
  );
  for (const { kind, hours, rate, amount } of lines) {
    values[`${kind}Hours`] = format.hours(hours);
    values[`${kind}Rate`] = format.rate(rate);
    values[`${kind}Pay`] = format.money(amount);
  }
  return {
    ...values,
    start: format.date(pay.start),
    end: format.date(pay.end),
    paid: format.date(pay.paid),
    printed: format.date(pay.paid.clone().add(9, "days")),
    hired: format.date(pay.start.clone().subtract(801, "days")),
    baseRate: format.rate(pay.baseRate),
    paidHours: format.hours(sumOf(ofKind(lines, "regular", "overtime", "double", "leave"), "hours")),
    columnHours: format.hours(sumOf(lines, "hours")),
  };
}

function truthOf({ html, named }, pay) {
  const prints = (...names) => names.some((name) => new RegExp(`\\{¤?${name}\\}`).test(html));
  const hoursOf = (...kinds) => sumOf(ofKind(pay.lines, ...kinds), "hours") || null;
  const dateIf = (name) => (prints(name) ? pay[name].format("YYYY-MM-DD") : null);
  const rateOf = (line) => {
    if (prints("lineBase") && line.kind !== "premium") return line.rate && pay.baseRate;
    return prints("rate", "sum", "lineBase", `${line.kind}Rate`) ? line.rate : null;
  };
  return {
    payDate: dateIf("paid"),
    periodStart: dateIf("start"),
    periodEnd: dateIf("end"),
    regularHours: hoursOf("regular"),
    otHours: hoursOf("overtime", "double"),
    totalHours: hoursOf("regular", "overtime", "double", "leave"),
    grossMinor: Math.round(pay.gross * 100),
    lines: pay.lines.map((line) => ({
      label: named?.[line.kind] ?? line.label,
      hours: line.hours ?? null,
      rate: rateOf(line) ?? null,
      amountMinor: Math.round(cents(line.amount) * 100),
    })),
  };
}

/** Fills a layout with invented pay, as `{ html, truth }`. */
function fillLayout(layout, random) {
  const kinds = layout.named && Object.keys(layout.named);
  const pay = inventPay({ ...layout, kinds, inQuarters: layout.clock }, random);
  const format = formatsOf(layout);
  const symbol = layout.symbol ?? WORDINGS[layout.wording].symbol[0];
  const fill = (text, values) =>
    text.replace(/\{(¤?)(\w+)\}/g, (_, sign, name) => {
      const value = values[name] ?? "";
      return sign && /\d/.test(value) ? symbol + value : value;
    });
  const totals = totalsOf(pay, format);
  const repeat = (row) => {
    const listed = /\{¤?ytd\}/.test(row) ? [...pay.lines, ...pay.earlier] : pay.lines;
    const sorted = layout.sorted ? [...listed].sort((a, b) => a.label.localeCompare(b.label)) : listed;
    const earnings = row.includes("{label}") ? sorted : [];
    const taxes = row.includes("{tax}") ? pay.taxes : [];
    const copies = Array.from({ length: Math.max(earnings.length, taxes.length) }, (_, i) =>
      fill(row, {
        ...(earnings[i] && valuesOfLine(earnings[i], i, pay, format, layout)),
        tax: taxes[i]?.label,
        taken: taxes[i] && format.money(taxes[i].amount),
        takenYtd: taxes[i] && format.money(taxes[i].ytd),
      }),
    );
    return copies.join("") || row;
  };
  const body = fill(layout.html.replace(/<tr>(?:(?!<tr>).)*?<\/tr>|<li>.*?<\/li>/gs, repeat), totals);
  return { html: stubPage(body, layout.style), truth: truthOf(layout, pay) };
}

module.exports = { fillLayout };
