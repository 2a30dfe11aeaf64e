const BODY = `
  <path d="M140 172c34 4 44-22 30-44" fill="none" stroke="#E8862E" stroke-width="14" stroke-linecap="round"/>
  <path d="M56 182c-6-44 10-72 44-72s50 28 44 72z" fill="#FFA94D"/>
  <path d="M48 62 50 16l36 22h28l36-22 2 46c12 36-12 60-52 60S36 98 48 62z" fill="#FFA94D" stroke="#FFA94D" stroke-width="6" stroke-linejoin="round"/>
  <path d="M57 29v24l18-12zM143 29v24l-18-12z" fill="#FF8098"/>
  <path d="M88 40v13M100 39v18M112 40v13" stroke="#D9731A" stroke-width="5" stroke-linecap="round"/>
  <ellipse cx="100" cy="99" rx="25" ry="17" fill="#FFF1DE"/>
  <path d="M95 89h10l-5 6z" fill="#FF6F8B" stroke="#FF6F8B" stroke-width="2" stroke-linejoin="round"/>
  <path d="M62 94l-26-4M63 101l-24 5M138 94l26-4M137 101l24 5" stroke="#D9731A" stroke-width="2.5" stroke-linecap="round"/>
  <ellipse cx="78" cy="183" rx="16" ry="8" fill="#FFF1DE"/><ellipse cx="122" cy="183" rx="16" ry="8" fill="#FFF1DE"/>`;

const LINE = 'fill="none" stroke="#14103A" stroke-linecap="round"';
const OPEN_EYES = `
  <ellipse cx="76" cy="78" rx="7" ry="9" fill="#14103A"/><ellipse cx="124" cy="78" rx="7" ry="9" fill="#14103A"/>
  <circle cx="78.5" cy="74.5" r="2.5" fill="#fff"/><circle cx="126.5" cy="74.5" r="2.5" fill="#fff"/>`;
const SMILING_EYES = `<path d="M67 81q9-13 18 0M115 81q9-13 18 0" ${LINE} stroke-width="4"/>`;
const CLOSED_EYES = `<path d="M67 77q9 9 18 0M115 77q9 9 18 0" ${LINE} stroke-width="4"/>`;
const SMILE = `<path d="M89 101q6 6 11-3 5 9 11 3" ${LINE} stroke-width="2.5"/>`;
const FROWN = `<path d="M92 107q8-8 16 0M66 65l15-5M134 65l-15-5" ${LINE} stroke-width="2.5"/>`;
const BELLY = '<ellipse cx="100" cy="154" rx="22" ry="25" fill="#FFF1DE"/>';
const PAWS =
  '<circle cx="62" cy="136" r="10" fill="#FFF1DE"/><circle cx="136" cy="127" r="10" fill="#FFF1DE"/>';

const TICKET = `<g transform="rotate(-8 100 150)">
  <path d="M60 130h80a4 4 0 0 1 4 4v9a7 7 0 0 0 0 14v9a4 4 0 0 1-4 4H60a4 4 0 0 1-4-4v-9a7 7 0 0 0 0-14v-9a4 4 0 0 1 4-4z" fill="#2DF0C2"/>
  <path d="M120 134v32" stroke="#05102A" stroke-width="2" stroke-dasharray="3 4"/>
  <path d="m91 139 3.4 7 7.6 1-5.5 5.4 1.3 7.6-6.8-3.6-6.8 3.6 1.3-7.6L80 147l7.6-1z" fill="#05102A"/></g>`;
const MAGNIFIER = `
  <path d="m140 97 16 30" stroke="#6250F0" stroke-width="8" stroke-linecap="round"/>
  <circle cx="126" cy="77" r="22" fill="#BFFBEC" fill-opacity=".35" stroke="#6250F0" stroke-width="6"/>
  <circle cx="152" cy="124" r="10" fill="#FFF1DE"/>`;
const SPEECH_BUBBLE = `
  <path d="M74 126h52a14 14 0 0 1 14 14v12a14 14 0 0 1-14 14H92l-16 11v-11h-2a14 14 0 0 1-14-14v-12a14 14 0 0 1 14-14z" fill="#6250F0"/>
  <path d="M84 146h.1M100 146h.1M116 146h.1" stroke="#fff" stroke-width="8" stroke-linecap="round"/>`;
const HEART = '<path d="M100 176c-52-30-38-62-14-52q9 4 14 12 5-8 14-12c24-10 38 22-14 52z" fill="#FF6F8B"/>';
const SLEEP_MARKS =
  '<path d="M160 46h12l-12 14h12M176 18h17l-17 19h17" fill="none" stroke="#8F80FF" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>';
const SWEAT_DROP = '<path d="M166 46c12 16 8 24 0 24s-12-8 0-24z" fill="#6FC3FF"/>';

const POSES = {
  ticket: OPEN_EYES + SMILE + TICKET + PAWS,
  happy: SMILING_EYES + SMILE + TICKET + PAWS,
  searching: BELLY + OPEN_EYES + SMILE + MAGNIFIER,
  chatting: OPEN_EYES + SMILE + SPEECH_BUBBLE + PAWS,
  loving: SMILING_EYES + SMILE + HEART + PAWS,
  sleeping: BELLY + CLOSED_EYES + SMILE + SLEEP_MARKS,
  worried: BELLY + OPEN_EYES + FROWN + SWEAT_DROP,
};

export type MascotPose = keyof typeof POSES;

export function drawMascot(pose: MascotPose): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${BODY}${POSES[pose]}</svg>`;
}
