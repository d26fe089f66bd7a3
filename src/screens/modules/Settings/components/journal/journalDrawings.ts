import { fir, scatter } from "../../../../../components/scene/shapes";
import type { Scenery } from "../../../../../theme";

const ICONS = {
	star: "m12 2 3 6.6 7 .8-5.2 4.9 1.4 7.2-6.2-3.6-6.2 3.6 1.4-7.2L2 9.4l7-.8Z",
	flag: "M5 2h2v1h14l-4 5.5 4 5.5H7v8H5Z",
	tent: "M12 3 23 21h-7.5L12 12l-3.5 9H1Z",
};

const symbols = Object.entries(ICONS).map(
	([id, path]) => `<symbol id="${id}" viewBox="0 0 24 24"><path d="${path}"/></symbol>`,
);
export const SYMBOLS = `<svg style="display:none">${symbols.join("")}</svg>`;

/** A stand of firs at each of these places along the drawing. */
function woods(places: number[], ground: number, height: number): string {
	const stand = (x: number): string[] =>
		[-0.42, 0, 0.36].map((side, tree) => {
			const scale = [0.66, 1, 0.8][(tree + x) % 3] ?? 1;
			return fir(x + side * height, ground, scale * height);
		});
	return places.flatMap(stand).join("");
}

/** A panorama that is cut at the sides, never at the top, so the tent stays in view at any width. */
export function journalScene({ orb, tent, starry, ridges: [far, middle, near, ground] }: Scenery): string {
	const stars = `<path d="${scatter(130, 2400, 300)}" stroke="${orb}" stroke-width="2" stroke-linecap="round" opacity=".6"/>`;
	return `<svg viewBox="0 0 2400 520" preserveAspectRatio="xMidYMax slice" aria-hidden="true">${starry ? stars : ""}
<g fill="${orb}"><circle cx="1330" cy="292" r="72" opacity=".14"/><circle cx="1330" cy="292" r="56" opacity=".2"/><circle cx="1330" cy="292" r="40"/></g>
<path fill="${far}" d="M0 330l120-50 90 44 130-84 120 90 90-36 110 40 130-96 110 82 70-26 60 26 70-52 110 72 70-16 70 18 130-88 110 74 80-34 100 44 140-92 130 88 90-30 110 30 160-60V520H0Z"/>
<path fill="${ground}" opacity=".1" d="M340 240l120 90-70 40-44-66 12-26ZM790 238l110 82-60 50-46-68 12-26ZM1100 268l110 72-60 30-42-52 8-20ZM1480 254l110 74-62 42-42-60 10-22ZM1910 246l130 88-76 36-46-62 12-24Z"/>
<path fill="${middle}" d="M0 366q200-44 420-8t440-4q150-24 320 6t320-6q200-22 420 8t480-10V520H0Z"/>
<g fill="${near}"><path d="M0 400q260-30 520-6t480-6q160 0 300 12t380-12q360 20 720 0V520H0Z"/><path d="${woods([300, 721, 1070, 1400, 1781, 2200], 402, 44)}"/></g>
<g fill="${ground}"><path d="M0 436q400-14 800 4 400-22 800-2 400-14 800 0V520H0Z"/><path d="${woods([120, 451, 640, 821, 990, 1430, 1621, 1860, 2090, 2311], 446, 130)}"/></g>
<path fill="${tent}" d="M1134 434l40-64h52l42 64Z"/><path opacity=".2" d="M1134 434l40-64 40 64Z"/><path fill="${orb}" d="M1160 434q11-20 14-45 3 25 14 45Z"/>
</svg>`;
}
