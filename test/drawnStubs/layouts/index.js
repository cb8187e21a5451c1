module.exports = {
  LAYOUTS: {
    ...require("./bureaus"),
    ...require("./smallEmployers"),
    ...require("./abroad"),
    ...require("./oddities"),
  },
};
