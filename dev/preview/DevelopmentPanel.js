import {SAMPLE_CONTROLLERS} from '../sampleControllers';
import {TEST_LOGINS} from '../testLogins';
import PanelChoice from './PanelChoice';
import {getPanelChoices} from './panelChoices';

const DevelopmentPanel = ({services}) => {
  const {bleManager, camera} = services;
  return (
    <aside aria-label="Development panel" style={styles.panel}>
      <h2 style={styles.heading}>Simulated controllers</h2>
      <div>Open Scan QR in the app, then hold a label before the camera.</div>
      {SAMPLE_CONTROLLERS.map(({serial, code, description}) => (
        <div key={serial} style={styles.controller}>
          <div style={styles.controllerText}>
            <b>{description}</b>
            <code style={styles.code}>{code}</code>
          </div>
          <label>
            <input
              type="checkbox"
              defaultChecked
              onChange={(event) =>
                bleManager.setInRange(serial, event.target.checked)
              }
            />
            In range
          </label>
          <button
            aria-label={`Scan ${serial}`}
            onClick={() => camera.showCode(code)}
          >
            Scan
          </button>
        </div>
      ))}
      <div style={styles.controller}>
        <button onClick={() => camera.showCode('https://example.com')}>
          Scan a foreign code
        </button>
        <button onClick={bleManager.dropLinks}>Drop the link</button>
      </div>
      {Object.entries(getPanelChoices(services)).flatMap(([title, choices]) => [
        <h2 key={title} style={styles.heading}>
          {title}
        </h2>,
        ...choices.map((choice) => (
          <PanelChoice key={choice.label} {...choice} />
        )),
      ])}
      <h2 style={styles.heading}>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({email, password}) => (
        <code key={email}>
          {email} / {password}
        </code>
      ))}
    </aside>
  );
};

const styles = {
  panel: {
    display: 'flex',
    flexDirection: 'column',
    gap: 6,
    flex: '0 1 420px',
    maxHeight: 860,
    boxSizing: 'border-box',
    padding: '4px 20px 20px',
    borderRadius: 16,
    overflowY: 'auto',
    font: '14px system-ui, Roboto, sans-serif',
    color: '#121A2B',
    background: '#FFFFFF',
  },
  heading: {margin: '12px 0 0', fontSize: 16},
  controller: {display: 'flex', alignItems: 'center', gap: 8},
  controllerText: {display: 'flex', flexDirection: 'column', flex: 1},
  code: {fontSize: 10, overflowWrap: 'anywhere'},
};

export default DevelopmentPanel;
