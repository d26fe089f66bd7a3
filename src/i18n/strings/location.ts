import { defineStrings } from "../defineStrings";

export const location = defineStrings({
	en: {
		label: "Location",
		example: "Like 45.58 N 78.51 W",
		useMine: "Use my location",
		searching: "Looking for GPS. This can take 30 seconds.",
		denied: "Location is not allowed. Allow it in system settings, or type the coordinates.",
		unavailable: "No GPS fix. Check that location is on and try under open sky, or type the coordinates.",
		lastKnown: "No GPS fix, so this is your last known position ({{age}}).",
		age: { now: "just now", minutes: "{{count}} min ago", hours: "{{count}} h ago", days: "{{count}} days ago" },
	},
	fr: {
		label: "Position",
		example: "Ex. 45,58 N 78,51 O",
		useMine: "Utiliser ma position",
		searching: "Recherche du GPS. Cela peut prendre 30 secondes.",
		denied:
			"La localisation n’est pas autorisée. Autorisez-la dans les réglages du système ou saisissez les coordonnées.",
		unavailable: "Aucun signal GPS. Activez la localisation et essayez à ciel ouvert, ou saisissez les coordonnées.",
		lastKnown: "Aucun signal GPS : voici votre dernière position connue ({{age}}).",
		age: {
			now: "à l’instant",
			minutes: "il y a {{count}} min",
			hours: "il y a {{count}} h",
			days: "il y a {{count}} jours",
		},
	},
	es: {
		label: "Ubicación",
		example: "Ej.: 45.58 N 78.51 O",
		useMine: "Usar mi ubicación",
		searching: "Buscando señal GPS. Puede tardar 30 segundos.",
		denied: "La ubicación no está permitida. Permítela en los ajustes del sistema o escribe las coordenadas.",
		unavailable: "Sin señal GPS. Activa la ubicación y prueba a cielo abierto, o escribe las coordenadas.",
		lastKnown: "Sin señal GPS: esta es tu última posición conocida ({{age}}).",
		age: { now: "ahora mismo", minutes: "hace {{count}} min", hours: "hace {{count}} h", days: "hace {{count}} días" },
	},
});
