/** How each pantry or scan status looks. None relies on its colour alone. */
export const STATUS_STYLES = {
  red: { label: 'Recalled', tone: 'red', icon: 'warning' },
  green: { label: 'No recall', tone: 'green', icon: 'checkmark-circle' },
  unchecked: { label: 'Unchecked', tone: 'grey', icon: 'help-circle' },
  consumed: { label: 'Used up', tone: 'grey', icon: 'archive' },
};
