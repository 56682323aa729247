import {SECTIONS} from '../../lighting/configText';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import {SECTION_ICONS} from './sectionIcons';

/** One row for each section that has errors, with the first of them. */
const ErrorRows = ({errors, onOpenSection}) => (
  <RowGroup>
    {SECTIONS.map(({key, title}) => {
      const error = errors.find(({section}) => section === key);
      return (
        error && (
          <ListRow
            key={key}
            icon={SECTION_ICONS[key]}
            iconTone="error"
            title={title}
            subtitle={error.message}
            onPress={() => onOpenSection(key)}
          />
        )
      );
    })}
  </RowGroup>
);

export default ErrorRows;
