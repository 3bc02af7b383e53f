/** The one button of a notice, a toast or an empty state. */
export interface Action {
  label: string;
  onPress: () => void;
}
