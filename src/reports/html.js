const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const renderValue = (value) => {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === false) {
    return '';
  }
  return (
    value.markup ??
    String(value).replace(/[&<>"']/g, (character) => ENTITIES[character])
  );
};

/**
 * A template tag that returns `{markup}`. It escapes every inserted value that
 * is not its own result, joins arrays, and leaves out null and false.
 */
export const html = (strings, ...values) => ({
  markup: strings.reduce(
    (markup, string, index) => markup + renderValue(values[index - 1]) + string,
  ),
});
