import { useServices } from "./useAppContext";

/** iOS returns an empty string both for an empty clipboard and for a refused paste. */
const NO_TEXT_MESSAGE =
  "Nothing was pasted. Copy some cells first, and allow pasting if you are asked.";

/** Returns a function that passes the clipboard's text to `onText`, or a message for the user to `onFailure`. */
export function useClipboard(): (
  onText: (text: string) => void,
  onFailure: (message: string) => void,
) => void {
  const { readClipboard } = useServices();
  return (onText, onFailure) => {
    readClipboard().then(
      (text) =>
        text.trim() === "" ? onFailure(NO_TEXT_MESSAGE) : onText(text),
      () => onFailure(NO_TEXT_MESSAGE),
    );
  };
}
