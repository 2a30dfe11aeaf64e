import type { Category } from '../../api/generated';

// Each drawing is 400 × 300 with its subject in the central 220 × 220, which survives any crop.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawBackground(color: string): string {
  return `<rect width="400" height="300" fill="${color}"/>`;
}

function drawCypress(x: number, y: number): string {
  return `<rect x="${x - 3}" y="${y + 40}" width="6" height="34" fill="#0B5A48"/><ellipse cx="${x}" cy="${y}" rx="19" ry="54" fill="#0B5A48"/>`;
}

const DRAWINGS: Record<Category, string> = {
  concert: `${drawBackground('#0B6BDB')}<circle cx="215" cy="145" r="150" fill="#071C4D"/>
    ${repeatShape(7, (index) => `<circle cx="215" cy="145" r="${62 + index * 13}" fill="none" stroke="#2F8CFF" stroke-opacity=".55" stroke-width="1.6"/>`)}
    <circle cx="215" cy="145" r="48" fill="#FF6F61"/><circle cx="215" cy="145" r="8" fill="#071C4D"/>`,
  theatre: `${drawBackground('#24060F')}<path d="M190 0h20l85 262H105z" fill="#F2CC85"/><ellipse cx="200" cy="262" rx="95" ry="17" fill="#FFE9BC"/>
    <path d="M183 172v88m0-42h38v42" fill="none" stroke="#24060F" stroke-width="8" stroke-linejoin="round"/>
    ${['', 'translate(400) scale(-1 1)'].map((transform) => `<g transform="${transform}">${repeatShape(5, (index) => `<path d="M0 0h${165 - index * 30}q-6 170-${70 - index * 11} 300H0z" fill="${['#E5304C', '#B81C3A', '#D42845', '#8E1230', '#B81C3A'][index]}"/>`)}</g>`).join('')}`,
  standup: `${drawBackground('#FFB020')}${repeatShape(12, (index) => `<path d="M200 130-60 96v68z" fill="#FFCB3D" transform="rotate(${index * 30} 200 130)"/>`)}
    <rect x="167" y="48" width="66" height="124" rx="33" fill="#1A1240"/><path d="M167 86h28m-28 22h28m-28 22h28" stroke="#FFCB3D" stroke-width="6"/>
    <path d="M146 132a54 62 0 0 0 108 0m-54 62v46m-38 2h76" fill="none" stroke="#1A1240" stroke-width="11" stroke-linecap="round"/>`,
  festival: `${drawBackground('#2A1160')}${repeatShape(3, (index) => `<circle cx="200" cy="170" r="${190 - index * 52}" fill="${['#5B1E8C', '#C2357F', '#FF8E4D'][index]}"/>`)}
    <path d="M0 232h400v68H0zM200 108c18 36 48 58 86 70v56H114v-56c38-12 68-34 86-70z" fill="#160A3A"/><path d="M200 110V78l28 10-26 10" fill="#160A3A" stroke="#160A3A" stroke-width="4" stroke-linejoin="round"/>
    <path d="M200 172q8 40 28 60h-56q20-20 28-60z" fill="#FFCF66"/><path d="M0 22q200 70 400 0" fill="none" stroke="#160A3A" stroke-width="2"/>
    ${repeatShape(9, (index) => `<path d="M${30 + index * 40} ${57 - (index - 4) ** 2 * 1.4}h22l-11 22z" fill="${['#2DF0C2', '#FFCF66', '#FFF1DE'][index % 3]}"/>`)}`,
  walk: `${drawBackground('#FFE3B8')}<circle cx="272" cy="82" r="50" fill="#FF9455"/><path d="M0 160q80-70 190-8t210-36v184H0z" fill="#6CCB9A"/>
    <path d="M0 240q120-62 230-26t170-22v108H0z" fill="#21966F"/><path d="M196 202q-12 26 18 50t4 48h76q4-34-42-56t-40-38z" fill="#FFF3DC"/>
    ${drawCypress(84, 150)}${drawCypress(128, 132)}${drawCypress(322, 170)}`,
  breakfast: `${drawBackground('#12808A')}${repeatShape(7, (index) => `<rect x="${index * 60 + 5}" width="30" height="300" fill="#17939C"/>`)}
    <circle cx="156" cy="168" r="86" fill="#FFF6E6"/><circle cx="156" cy="168" r="47" fill="none" stroke="#C9752B" stroke-width="30"/>
    ${repeatShape(14, (index) => `<path d="m${150 + (index % 2) * 6} ${115 + (index % 2) * 10} 6 2" stroke="#FFE9BC" stroke-width="3.5" stroke-linecap="round" transform="rotate(${index * 26} 156 168)"/>`)}
    <ellipse cx="286" cy="196" rx="44" ry="13" fill="#FFF6E6"/><path d="M260 92h52c0 30-12 34-10 52s12 50-16 50-18-32-16-50-10-22-10-52z" fill="#D5F1F0"/>
    <path d="M265 108h42c-3 16-10 20-8 37s10 45-13 45-15-28-13-45-5-21-8-37z" fill="#C4361C"/><path d="M278 78q-8-12 0-22t0-20m17 42q-8-12 0-22" fill="none" stroke="#D5F1F0" stroke-width="4" stroke-linecap="round"/>`,
  match: `${drawBackground('#138A4B')}${repeatShape(4, (index) => `<rect x="${index * 100}" width="50" height="300" fill="#1A9D58"/>`)}
    <path d="M200 0v300" stroke="#DFF7E8" stroke-width="4"/><circle cx="200" cy="150" r="112" fill="none" stroke="#DFF7E8" stroke-width="4"/>
    <circle cx="206" cy="158" r="68" fill="#0C6B39"/><circle cx="200" cy="150" r="68" fill="#fff"/><path d="m200 125 24 17-9 28h-30l-9-28z" fill="#14103A"/>
    ${repeatShape(5, (index) => `<path d="M200 125v-23l-21-16q21-7 42 0l-21 16" fill="#14103A" stroke="#14103A" stroke-width="3" stroke-linejoin="round" transform="rotate(${index * 72} 200 150)"/>`)}`,
  bookclub: `${drawBackground('#7A2E5C')}<circle cx="200" cy="150" r="170" fill="#96386A"/><circle cx="200" cy="150" r="120" fill="#E0697A"/>
    <path d="M92 104h216v116q-70-10-108 8-38-18-108-8z" fill="#2A1160"/><path d="M200 102q-40-26-98-12v118q58-14 98 10z" fill="#FFF1DE"/><path d="M200 102q40-26 98-12v118q-58-14-98 10z" fill="#FFE0B5"/>
    ${repeatShape(4, (index) => `<path d="M120 ${114 + index * 22}q34-6 62 8m36 0q28-14 62-8" fill="none" stroke="#C99A76" stroke-width="4" stroke-linecap="round"/>`)}<path d="m250 86 18-1v52l-9-9-9 11z" fill="#2DF0C2"/>`,
  other: `${drawBackground('#4A39CF')}<circle cx="40" cy="290" r="130" fill="#6250F0"/><circle cx="370" cy="10" r="120" fill="#6250F0"/>
    <circle cx="156" cy="112" r="52" fill="#FFCF66"/><rect x="196" y="128" width="96" height="96" rx="20" fill="#2DF0C2" transform="rotate(12 244 176)"/>
    <path d="m150 160 52 84H98z" fill="#FF8098" stroke="#FF8098" stroke-width="12" stroke-linejoin="round"/><path d="M262 58q4 24 26 26-22 4-26 26-4-22-26-26 22-2 26-26z" fill="#FFF1DE"/>`,
};

export function drawCategory(category: Category): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">${DRAWINGS[category]}</svg>`;
}
