import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (Array.isArray(value)) return value.map(render).join("");
  if (value instanceof Markup) return value.text;
  return value === false || value == null ? "" : escapeHtml(value);
}

/** A template whose values are escaped, unless they came from this tag or from `trusted`. */
export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + render(values[index])).join(""));

export const trusted = (text) => new Markup(text);
