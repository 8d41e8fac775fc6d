import { screen, userEvent } from "@testing-library/react-native";

// `fireEvent.press` awaits the handler's promise, which a dialog keeps pending until it is answered.
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}
