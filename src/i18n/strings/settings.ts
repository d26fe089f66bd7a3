import { defineStrings } from "../defineStrings";

export const settings = defineStrings({
	en: {
		language: "Language",
		theme: "Theme",
		themes: { basecamp: "Basecamp", trailhead: "Trailhead", nighthike: "Night Hike" },
		units: "Units",
		systems: { metric: "Metric", imperial: "Imperial" },
		about: "About",
		privacy:
			"Campluna has no account and collects nothing. Your data leaves this phone only when you share or export it.",
		credits:
			"Stars: Yale Bright Star Catalogue (Hoffleit and Warren). Constellation lines: IAU figures from d3-celestial, © 2015 Olaf Frohn, BSD licence. Magnetic north: World Magnetic Model 2025. Taxon ids: NCBI Taxonomy. Type: Fraunces and Figtree. Icons: Ionicons.",
	},
	fr: {
		language: "Langue",
		theme: "Thème",
		themes: { basecamp: "Camp de base", trailhead: "Sentier", nighthike: "Rando de nuit" },
		units: "Unités",
		systems: { metric: "Métriques", imperial: "Impériales" },
		about: "À propos",
		privacy:
			"Campluna fonctionne sans compte et ne recueille rien. Vos données ne quittent ce téléphone que si vous les partagez ou les exportez.",
		credits:
			"Étoiles : Yale Bright Star Catalogue (Hoffleit et Warren). Tracés des constellations : figures de l’UAI tirées de d3-celestial, © 2015 Olaf Frohn, licence BSD. Nord magnétique : World Magnetic Model 2025. Taxons : NCBI Taxonomy. Polices : Fraunces et Figtree. Icônes : Ionicons.",
	},
	es: {
		language: "Idioma",
		theme: "Tema",
		themes: { basecamp: "Campo base", trailhead: "Sendero", nighthike: "Ruta nocturna" },
		units: "Unidades",
		systems: { metric: "Métricas", imperial: "Imperiales" },
		about: "Acerca de",
		privacy:
			"Campluna funciona sin cuenta y no recopila nada. Tus datos solo salen de este teléfono si los compartes o los exportas.",
		credits:
			"Estrellas: Yale Bright Star Catalogue (Hoffleit y Warren). Líneas de las constelaciones: figuras de la UAI tomadas de d3-celestial, © 2015 Olaf Frohn, licencia BSD. Norte magnético: World Magnetic Model 2025. Taxones: NCBI Taxonomy. Tipografías: Fraunces y Figtree. Iconos: Ionicons.",
	},
});
