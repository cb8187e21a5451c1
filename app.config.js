module.exports = {
  name: "Hourtally",
  slug: "hourtally",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { output: "single" },
};
