// ESLint selectors for built-ins that Hermes lacks. Its compiler accepts them, and the app then crashes.

const ITERATOR_HELPERS = "/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/";
const isIteratorHelper = `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object`;

const GAPS = {
  toSorted: "MemberExpression[property.name='toSorted']",
  groupBy: "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "Array.fromAsync": "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "iterator helpers": [
    "MemberExpression[object.name='Iterator']",
    `${isIteratorHelper}[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]`,
    `${isIteratorHelper}[callee.property.name='matchAll']`,
  ].join(", "),
  "this part of Intl":
    "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  // A selector cannot tell the two formatters apart, so DateTimeFormat's goes with NumberFormat's.
  "formatToParts and formatRange": "MemberExpression[property.name=/^format(Range)?ToParts$|^formatRange$/]",
};

module.exports = Object.entries(GAPS).map(([name, selector]) => ({
  selector,
  message: `Hermes lacks ${name}.`,
}));
