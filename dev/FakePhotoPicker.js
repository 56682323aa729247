import {fromByteArray} from 'base64-js';

const SKY_COLOURS = [
  ['#27406F', '#E9A66B'],
  ['#5B9BD9', '#DCEBF7'],
  ['#0B1120', '#33477A'],
];

const drawStreetSvg = ([zenithColour, horizonColour]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenithColour}"/><stop offset=".8" stop-color="${horizonColour}"/></linearGradient>
<linearGradient id="cone" x2="0" y2="1"><stop stop-color="#FFD27A" stop-opacity=".8"/><stop offset="1" stop-color="#FFD27A" stop-opacity=".1"/></linearGradient>
<rect width="800" height="600" fill="url(#sky)"/>
<path d="M0 480V350l70-55 70 55v40h40v-80h120v170zM590 480V370l80-60 80 60v30h50v80z" fill="#232C42"/>
<rect y="480" width="800" height="120" fill="#39404F"/>
<path d="M0 560h800" stroke="#C9CEDA" stroke-width="6" stroke-dasharray="60 44"/>
<path d="M372 150h56l110 370H262z" fill="url(#cone)"/>
<path d="M520 500V185q0-50-50-50h-40" fill="none" stroke="#151B2B" stroke-width="12"/>
<rect x="360" y="122" width="82" height="26" rx="13" fill="#151B2B"/>
<rect x="374" y="146" width="52" height="8" rx="4" fill="#FFE9B8"/>
</svg>`;

/** Returns a drawn street as a data URI, with a different sky on each call. */
export class FakePhotoPicker {
  #photoCount = 0;
  #outcome = 'photo';

  /** `outcome` is 'photo', 'cancelled', 'permissionDenied' or 'unavailable'. */
  setOutcome = (outcome) => {
    this.#outcome = outcome;
  };

  takePhoto = async () => {
    if (this.#outcome === 'cancelled') {
      return null;
    }
    if (this.#outcome !== 'photo') {
      throw Object.assign(new Error(`Photo picker failed: ${this.#outcome}`), {
        code: this.#outcome,
      });
    }
    const svg = drawStreetSvg(
      SKY_COLOURS[this.#photoCount++ % SKY_COLOURS.length],
    );
    const base64 = fromByteArray(new TextEncoder().encode(svg));
    return `data:image/svg+xml;base64,${base64}`;
  };

  choosePhoto = () => this.takePhoto();
}
