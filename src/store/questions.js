import { useAppStore } from "./appStore";

/**
 * Puts a question to the user, and resolves to `{ choice, value }`, or to null if they cancel.
 * `choices` are `{ key, label, variant }`. `rows` are figures to list, as `{ key, label, value }`.
 * An `input` is `{ kind: "text", label, initial, expected }`, and must be typed as expected.
 */
export function ask(question) {
  return new Promise((resolve) => {
    useAppStore.getState().question?.answer(null);
    const answer = (reply) => {
      useAppStore.setState({ question: null });
      resolve(reply);
    };
    useAppStore.setState({ question: { ...question, answer } });
  });
}

export async function confirm({ action, danger = false, ...question }) {
  const choices = [{ key: "yes", label: action, variant: danger ? "danger" : "primary" }];
  return (await ask({ ...question, choices })) !== null;
}
