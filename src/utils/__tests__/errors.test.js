import { messageOf } from "../errors";

const native = (message) => Object.assign(new Error(message), { code: "ERR_INTERNAL_SQLITE_ERROR" });

test.each([
  [new Error("That shift has been deleted."), /^That shift has been deleted/],
  [native("Call to function 'NativeStatement.runAsync' has been rejected."), /^That didn't work/],
  [new RangeError("Invalid time value"), /^That didn't work/],
  [native("Error code 13: database or disk is full"), /^Storage is full/],
])("%s is put in the user's words", (error, words) => expect(messageOf(error)).toMatch(words));
