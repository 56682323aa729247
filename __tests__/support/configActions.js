import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {createScreenServices, renderApp} from './renderApp';
import {enterText, openTab, press, scanController} from './userActions';

export const BERLIN_FIX = {lat: 52.52, lon: 13.405, accuracyM: 8};

/**
 * Starts the app with one controller and opens its Config tab. The controller
 * is the first sample with the given `info` and `config` fields and `location`.
 */
export const openSampleConfig = async ({info, config, location} = {}) => {
  const [baseSample] = SAMPLE_CONTROLLERS;
  const sample = {
    ...baseSample,
    info: {...baseSample.info, ...info},
    config: {...baseSample.config, ...config},
  };
  const services = createScreenServices({samples: [sample]});
  const [controller] = services.controllers;
  if (location) {
    await controller.controls.setLocation(location);
  }
  await renderApp(services);
  await scanController(services, sample);
  await openTab('Config');
  return {services, controller};
};

/** From the Config tab. */
export const openSection = (title) => press(new RegExp(`^${title},`));

/** From the Config tab, and back to it. */
export const editStartLevel = async (text) => {
  await openSection('Start');
  await enterText('Brightness in %', text);
  await press('Done');
};

/** Completes the open date or time picker; `text` is 'YYYY-MM-DD' or 'HH:mm'. */
export const pickValue = async (text) => {
  await enterText(text.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', text);
  await press('OK');
};
