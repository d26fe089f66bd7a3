import escape from "escape-html";
import type { TFunction } from "i18next";
import { photoFile } from "../../../../../domain/backup/format";
import type { Journal, JournalPage, JournalWriter } from "../../../../../domain/backup/journal";
import type { Day } from "../../../../../domain/calendar";
import { placeOf } from "../../../../../domain/place";
import { RATINGS } from "../../../../../domain/records/fields";
import { tripNights } from "../../../../../domain/trips/status";
import type { Format } from "../../../../../i18n/format";
import type { Palette } from "../../../../../theme";
import { journalScene, SYMBOLS } from "./journalDrawings";
import { journalStyle } from "./journalStyle";

type Look = { t: TFunction; tag: string; format: Format; palette: Palette; today: Day };

/** Text that is markup already. */
type Markup = { markup: string };
type Part = Markup | string | number | false | undefined | readonly Part[];

function render(part: Part): string {
	if (part === undefined || part === false) return "";
	if (typeof part !== "object") return escape(String(part));
	return "markup" in part ? part.markup : part.map(render).join("");
}

/** Escapes every value that is not markup, so nothing that the camper typed can become any. */
function markup(pieces: TemplateStringsArray, ...values: Part[]): Markup {
	return { markup: pieces.map((piece, index) => piece + render(values[index])).join("") };
}

const icon = (name: string, style = ""): Markup =>
	markup`<svg class="icon ${style}" aria-hidden="true"><use href="#${name}"/></svg>`;

function album({ t }: Look, { entry, photos }: JournalPage): Part {
	const tiles = photos.map(({ localUri, width, height }, index) => {
		const [path, alt] = [photoFile(localUri), t("backup.journal.photo", { number: index + 1 })];
		return markup`<a href="${path}"><img src="${path}" width="${width}" height="${height}" loading="lazy" alt="${entry.siteName}, ${alt}"></a>`;
	});
	return tiles.length > 0 && markup`<div class="album of-${tiles.length}">${tiles}</div>`;
}

function facts({ t, format }: Look, { entry, trip }: JournalPage): Part {
	const place = placeOf(entry);
	const nights = trip ? tripNights(trip) : 0;
	const rows = [
		[t("backup.journal.trip"), trip?.name],
		[t("trips.site"), trip?.siteNumber],
		[t("backup.journal.stay"), nights > 0 && t("trips.nights", { count: nights })],
		[t("backup.journal.place"), place && format.place(place)],
	].filter(([, value]) => value) as Part[][];
	return (
		rows.length > 0 &&
		markup`<dl>${rows.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`
	);
}

function article(look: Look, page: JournalPage): Markup {
	const { t, format } = look;
	const { id, siteName, date, rating, notes, wantReturn } = page.entry;
	const stars =
		rating !== undefined &&
		markup`<span class="stars" role="img" aria-label="${t("common.stars", { count: rating })}">${RATINGS.map((star) => icon("star", star > rating ? "off" : ""))}</span>`;
	const flag = wantReturn && markup`<span class="chip">${icon("flag")}${t("backup.journal.wantReturn")}</span>`;
	return markup`<article id="entry-${id}">${album(look, page)}<div class="words">
<time datetime="${date}">${format.day(date, "full")}</time>
<h3>${siteName}</h3>${(stars || flag) && markup`<p class="marks">${stars}${flag}</p>`}
${!!notes && markup`<p class="notes">${notes}</p>`}${facts(look, page)}
</div></article>
`;
}

function opening({ t, tag, format, palette }: Look, { years, favourites, totals }: Journal): Markup {
	const span = [...new Set([years.at(-1)?.[0], years[0]?.[0]])].join(" – ");
	const figures = (["entries", "nights", "photos"] as const).map(
		(name) =>
			markup`<li><b>${format.number(totals[name])}</b> ${t(`backup.journal.${name}`, { count: totals[name] })}</li>`,
	);
	const links = (label: string, chips: Markup[]): Markup =>
		markup`<nav aria-label="${label}"><h2>${label}</h2><p>${chips}</p></nav>`;
	const wanted = favourites.map(
		({ id, siteName }) => markup`<a class="chip" href="#entry-${id}">${icon("flag")}${siteName}</a>`,
	);
	const seasons = years.map(([year]) => markup`<a class="chip plain" href="#year-${year}">${year}</a>`);
	return markup`<!doctype html>
<html lang="${tag}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t("backup.journal.title")}</title>
<style>${{ markup: journalStyle(palette) }}</style></head>
<body>${{ markup: SYMBOLS }}
<header><p>Campluna</p><h1>${t("backup.journal.title")}</h1><p>${span}</p>${{ markup: journalScene(palette.scene) }}</header>
<main><ul class="totals">${figures}</ul>
${wanted.length > 0 && links(t("backup.journal.favourites"), wanted)}
${seasons.length > 2 && links(t("backup.journal.years"), seasons)}
${seasons.length === 0 && markup`<p class="empty">${t("backup.journal.empty")}</p>`}
`;
}

/** journal.html: one page with no script, in the camper's language and theme, that needs only the photos beside it. */
export function journalWriter(look: Look): JournalWriter {
	return function* write(journal) {
		yield render(opening(look, journal));
		for (const [year, pages] of journal.years) {
			yield render(markup`<h2 class="year" id="year-${year}">${year}</h2>\n`);
			for (const page of pages) yield render(article(look, page));
		}
		const colophon = look.t("backup.journal.exported", { date: look.format.day(look.today, "full") });
		yield render(markup`</main><footer>${icon("tent")}<p>${colophon}</p></footer></body></html>\n`);
	};
}
