/** A labelled drop-down. `options` maps each option's text to its value. */
const PanelChoice = ({label, options, onSelect}) => (
  <label style={styles.label}>
    {label}
    <select
      aria-label={label}
      style={styles.select}
      onChange={(event) => onSelect(options[event.target.value])}
    >
      {Object.keys(options).map((text) => (
        <option key={text}>{text}</option>
      ))}
    </select>
  </label>
);

const styles = {
  label: {
    display: 'flex',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: 12,
  },
  select: {width: 190, padding: 4, font: 'inherit'},
};

export default PanelChoice;
