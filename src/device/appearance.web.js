export function chooseAppearance(choice) {
  document.documentElement.style.colorScheme = choice === "system" ? "light dark" : choice;
}

export function paintWindow(color) {
  document.body.style.backgroundColor = color;
}
