// Tables and rows, as they follow from the records' declarations.

import { RECORDS } from "../../records";

const COLUMN_TYPES = { text: "TEXT", number: "NUMERIC", flag: "INTEGER", json: "TEXT" };

const quoted = (names) => names.map((name) => `"${name}"`).join(", ");

function columnSql([name, { column, parent, isOptional }]) {
  const key = name === "id" ? "PRIMARY KEY NOT NULL" : "";
  const link = parent ? `REFERENCES ${parent} (id) ON DELETE ${isOptional ? "SET NULL" : "CASCADE"}` : "";
  return `"${name}" ${COLUMN_TYPES[column]} ${key}${link}`.trim();
}

function tableOf(name, { fields, rest, indexes }) {
  const entries = Object.entries(fields);
  const namesOf = (kind) => entries.filter(([, { column }]) => column === kind).map(([field]) => field);
  const [flags, json] = [namesOf("flag"), namesOf("json")];
  const columns = [...entries.map(columnSql), ...(rest ? [`"${rest}" TEXT`] : [])];

  return {
    columns: [...Object.keys(fields), ...(rest ? [rest] : [])],

    createSql: [
      `CREATE TABLE ${name} (${columns.join(", ")})`,
      ...indexes.map((index) => `CREATE INDEX "${name} by ${index.join(" ")}" ON ${name} (${quoted(index)})`),
    ].join(";\n"),

    /** A record's values in column order. */
    toRow(record) {
      const values = entries.map(([field, { column, blank }]) => {
        const value = record[field] ?? blank;
        if (column === "flag") return value ? 1 : 0;
        return column === "json" && value !== null ? JSON.stringify(value) : value;
      });
      if (!rest) return values;
      const others = Object.entries(record).filter(([field, value]) => !(field in fields) && value != null);
      return [...values, JSON.stringify(Object.fromEntries(others))];
    },

    /** It also reads a row of an earlier format, whose columns may be others. */
    fromRow(row) {
      for (const field of flags) if (field in row) row[field] = row[field] === 1;
      for (const field of json) if (field in row) row[field] = JSON.parse(row[field]);
      if (!rest) return row;
      const { [rest]: others, ...named } = row;
      return { ...JSON.parse(others), ...named };
    },
  };
}

export const TABLES = Object.fromEntries(
  Object.entries(RECORDS).map(([name, record]) => [name, tableOf(name, record)]),
);
