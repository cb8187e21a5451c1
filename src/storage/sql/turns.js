const ignore = () => {};

/**
 * There is one connection, and no call may see or join another's unfinished transaction. So a `write` waits for
 * everything asked before it. A `read` waits only for the writes, and runs beside other reads.
 */
export function turnTaker() {
  let writesOver = Promise.resolve();
  let allOver = writesOver;
  return {
    read(work) {
      const result = writesOver.then(work);
      allOver = Promise.allSettled([allOver, result]).then(ignore);
      return result;
    },
    write(work) {
      const result = allOver.then(work);
      writesOver = allOver = result.then(ignore, ignore);
      return result;
    },
  };
}
