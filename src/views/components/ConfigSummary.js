import {Fragment} from 'react';

import {describeConfig} from '../../lighting/configText';
import FactRow from './FactRow';
import RowGroup from './RowGroup';
import SectionTitle from './SectionTitle';

/** Every value of a config, read-only, for use inside a Content. */
const ConfigSummary = ({config}) =>
  describeConfig(config).map(({key, title, rows}) => (
    <Fragment key={key}>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {rows.map((row, index) => (
          <FactRow key={index} {...row} />
        ))}
      </RowGroup>
    </Fragment>
  ));

export default ConfigSummary;
