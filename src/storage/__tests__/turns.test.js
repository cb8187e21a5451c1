import { turnTaker } from "../sql/turns";

test("reads run side by side, and a write runs alone, in the order asked", async () => {
  const { read, write } = turnTaker();
  const log = [];
  const work = (name, ms) => async () => {
    log.push(`+${name}`);
    await new Promise((resolve) => setTimeout(resolve, ms));
    log.push(`-${name}`);
  };
  await Promise.all([
    read(work("slow", 20)),
    read(work("quick", 0)),
    write(work("first", 5)),
    write(work("second", 0)),
    read(work("after", 0)),
  ]);
  expect(log.join(" ")).toBe("+slow +quick -quick -slow +first -first +second -second +after -after");
});

test("a failure reaches its own caller alone", async () => {
  const { read, write } = turnTaker();
  const fail = () => Promise.reject(new Error("disk"));
  const results = await Promise.allSettled([read(fail), write(fail), read(() => 1), write(() => 2)]);
  expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual(["disk", "disk", 1, 2]);
});
