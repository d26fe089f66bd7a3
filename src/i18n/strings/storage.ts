import { defineStrings } from "../defineStrings";

export const storage = defineStrings({
	en: {
		newer: "Your data was saved by a newer version of Campluna and has been left untouched. Update the app to open it.",
		failed: "Your data could not be read. Nothing has been changed.",
		saveFailed:
			"Your latest changes could not be saved. Campluna will keep trying; check that the phone has free space.",
		unreachable: "Some of your data could not be read. It has been left untouched.",
		damaged: "Some of your data was unreadable and has been set aside. Everything else is here.",
		refused: "That needs data that could not be read, so nothing was changed.",
		abandon: {
			action: "Set it aside",
			title: "Go on without this data?",
			message:
				"It stays on this phone, but Campluna will stop trying to read it. Restoring an export can bring its records back.",
		},
		crash: {
			title: "Something went wrong",
			message: "Your trips, lists and notebook are safe on this phone.",
			action: "Back to Home",
		},
	},
	fr: {
		newer:
			"Vos données viennent d’une version plus récente de Campluna et sont restées intactes. Mettez l’app à jour pour les ouvrir.",
		failed: "Vos données n’ont pas pu être lues. Rien n’a été modifié.",
		saveFailed:
			"Vos dernières modifications ne sont pas enregistrées. Campluna va réessayer ; vérifiez l’espace libre du téléphone.",
		unreachable: "Une partie de vos données n’a pas pu être lue. Elle est restée intacte.",
		damaged: "Une partie de vos données était illisible et a été mise de côté. Tout le reste est là.",
		refused: "Il faut pour cela des données qui n’ont pas pu être lues. Rien n’a été modifié.",
		abandon: {
			action: "Mettre de côté",
			title: "Continuer sans ces données ?",
			message:
				"Elles restent sur ce téléphone, mais Campluna n’essaiera plus de les lire. Restaurer un export peut les ramener.",
		},
		crash: {
			title: "Un problème est survenu",
			message: "Vos séjours, vos listes et votre carnet sont en sécurité sur ce téléphone.",
			action: "Retour à l’accueil",
		},
	},
	es: {
		newer:
			"Tus datos se guardaron con una versión más reciente de Campluna y siguen intactos. Actualiza la app para abrirlos.",
		failed: "No se pudieron leer tus datos. No se ha cambiado nada.",
		saveFailed:
			"No se pudieron guardar tus últimos cambios. Campluna lo seguirá intentando; comprueba que el teléfono tenga espacio.",
		unreachable: "No se pudo leer una parte de tus datos. Sigue intacta.",
		damaged: "Una parte de tus datos era ilegible y se ha apartado. Todo lo demás está aquí.",
		refused: "Para eso hacen falta datos que no se pudieron leer. No se ha cambiado nada.",
		abandon: {
			action: "Apartarla",
			title: "¿Seguir sin estos datos?",
			message:
				"Se quedan en este teléfono, pero Campluna dejará de intentar leerlos. Restaurar una exportación puede recuperarlos.",
		},
		crash: {
			title: "Algo salió mal",
			message: "Tus viajes, tus listas y tu cuaderno están a salvo en este teléfono.",
			action: "Volver al inicio",
		},
	},
});
