/** What a worked case expects. Its hours are given to four decimals, and some are left out when zero. */
export const expectedOf = (payCase) =>
  Object.fromEntries(
    Object.entries({ standbyHours: 0, bankedHours: 0, ...payCase.expect }).map(([field, value]) => [
      field,
      field.endsWith("Hours") ? expect.closeTo(value, 4) : value,
    ]),
  );
