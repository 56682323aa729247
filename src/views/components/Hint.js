import AppText from './AppText';

/** Secondary text that explains a control or a card. */
const Hint = (textProps) => (
  <AppText variant="secondary" color="textSecondary" {...textProps} />
);

export default Hint;
