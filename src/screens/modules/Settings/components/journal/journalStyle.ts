import { palettes, type Palette } from "../../../../../theme/palettes";

const COLOURS = ["page", "card", "text", "muted", "border", "chip", "accent", "accentTint", "highlight"] as const;

const variables = (palette: Palette): string =>
	`color-scheme:${palette.dark ? "dark" : "light"};${COLOURS.map((name) => `--${name}:${palette[name]}`).join(";")}`;

/** The app's own typefaces come first in each list, for a computer that has them. Paper always gets a light theme. */
export function journalStyle(palette: Palette): string {
	return `
:root{${variables(palette)}}
*{box-sizing:border-box;margin:0;padding:0}
body{background:var(--page);color:var(--text);font:17px/1.6 Figtree,system-ui,"Segoe UI",Roboto,sans-serif;overflow-wrap:anywhere}
h1,h3,.year,.totals b{font-family:Fraunces,ui-serif,"Iowan Old Style",Georgia,serif;font-weight:700;line-height:1.15}
h3,time,dt,nav h2{break-after:avoid}
header{position:relative;isolation:isolate;height:clamp(430px,52vw,520px);padding:48px 16px;text-align:center;color:${palette.text};background:linear-gradient(${palette.scene.skyTop} 15%,${palette.scene.skyBottom} 72%)}
header svg{position:absolute;z-index:-1;inset:0;width:100%;height:100%}
header p{font-size:14px;font-weight:600;letter-spacing:.18em;text-transform:uppercase}
h1{margin:8px 0 12px;font-size:clamp(32px,7vw,68px);letter-spacing:-.02em}
main{position:relative;max-width:820px;margin:-48px auto 0;padding:0 16px}
article,.totals{background:var(--card);border:1px solid var(--border);border-radius:20px;box-shadow:0 2px 10px #0000000d;overflow:hidden}
.totals{display:flex;padding:20px 0;list-style:none;text-align:center;color:var(--muted);font-size:15px;line-height:1.3}
.totals li{flex:1;padding:0 8px}
.totals li+li{border-left:1px solid var(--border)}
.totals b{display:block;color:var(--text);font-size:clamp(24px,5vw,34px)}
nav{margin-top:32px}
nav h2,time,dt{display:block;color:var(--muted);font-size:13px;font-weight:600;letter-spacing:.06em;text-transform:uppercase}
nav p,.marks{display:flex;flex-wrap:wrap;align-items:center;gap:8px;margin-top:10px}
.chip{display:inline-flex;align-items:center;gap:6px;padding:3px 12px;border-radius:22px;background:var(--accentTint);color:var(--accent);font-size:14px;font-weight:600;text-decoration:none}
a.chip{min-height:44px;padding:4px 16px;font-size:15px}
.chip.plain{background:var(--chip);color:var(--text)}
a:hover{opacity:.88}
.icon{flex:none;width:1em;height:1em;fill:currentColor}
.stars{display:flex;gap:2px;margin-right:6px;color:var(--highlight);font-size:20px}
.off{fill:none;stroke:var(--muted);stroke-width:1.2;stroke-linejoin:round}
.year{display:flex;align-items:center;gap:20px;margin:48px 0 20px;font-size:40px;break-after:avoid}
.year::after{content:"";flex:1;border-top:2px dashed var(--border)}
article{margin-bottom:28px}
article,.year{scroll-margin-top:16px}
.words{padding:clamp(20px,4vw,32px)}
time{color:var(--highlight)}
h3{margin-top:4px;font-size:clamp(24px,4vw,32px)}
.notes{margin-top:18px;white-space:pre-wrap}
dl{display:flex;flex-wrap:wrap;gap:12px 36px;margin-top:22px;padding-top:18px;border-top:1px solid var(--border)}
dt{font-size:12px}
dd{font-size:15px}
.album{display:grid;grid-template-columns:repeat(6,1fr);gap:3px}
.album a{grid-column:span 2;aspect-ratio:4/3;overflow:hidden;background:var(--chip);outline-offset:-3px;break-inside:avoid}
.of-3 a,.of-5 a,.of-6 a:nth-child(-n+3),.of-8 a:nth-child(-n+5),.of-9 a:nth-child(-n+3){grid-column:span 3;aspect-ratio:3/2}
.album a:first-child{grid-column:span 6;aspect-ratio:3/2}
.album.of-2 a{grid-column:span 3;aspect-ratio:4/3}
img{display:block;width:100%;height:100%;object-fit:cover}
.empty,footer{padding:40px 16px;color:var(--muted);text-align:center}
footer{font-size:14px}
footer .icon{color:var(--accent);font-size:26px}
@media print{:root{${variables(palette.dark ? palettes.basecamp : palette)};--page:#fff}header,.chip{print-color-adjust:exact}article{break-inside:avoid;box-shadow:none}}
`;
}
