import type { Translations } from '../en';

export const managePlans: Translations['managePlans'] = {
  title: 'Gestiona els plans',
  filters: {
    all: 'Tots',
    rejected: 'Per corregir',
    draft: 'Esborranys',
    pending: 'En revisió',
    published: 'Publicats',
    archived: 'Arxivats',
  },
  statuses: {
    rejected: 'Per corregir',
    draft: 'Esborrany',
    pending: 'En revisió',
    published: 'Publicat',
    archived: 'Arxivat',
  },
  editStatuses: {
    rejected: 'Publicat, edició rebutjada',
    draft: 'Publicat, edició sense enviar',
    pending: 'Publicat, edició en revisió',
  },
  untitled: 'Pla sense títol',
  localOnly: 'Només en este mòbil',
  localChanges: 'Canvis sense guardar en este mòbil',
  localChangesWarning: "S'esborren els canvis sense guardar d'este mòbil.",
  rejectReason: 'Què cal canviar',
  archiveReason: 'Arxivat per Eixim',
  openMenu: 'Opcions per a {{title}}',
  viewLive: 'Mostra el pla publicat',
  empty: {
    title: 'Encara no tens plans',
    message: 'Comença per eixe lloc on sempre portes els teus amics.',
  },
  creatorsOnly: 'Envia la teua sol·licitud per a escriure els teus plans.',
  removals: {
    delete: {
      label: 'Elimina el pla',
      title: 'Vols eliminar «{{title}}»?',
      message: "Se n'esborren el text, les fotos i les dates. No es pot desfer.",
      confirm: 'Elimina',
      success: 'Pla eliminat',
    },
    archive: {
      label: 'Arxiva el pla',
      title: 'Vols arxivar «{{title}}»?',
      message:
        "Desapareix d'Eixim de seguida i qui l'haja guardat perd els recordatoris. Per a recuperar-lo cal una altra revisió.",
      confirm: 'Arxiva',
      success: 'Pla arxivat',
    },
    discardRevision: {
      label: "Descarta l'edició",
      title: 'Vols descartar la teua edició?',
      message: "S'esborren els teus canvis i «{{title}}» queda com es va aprovar l'última vegada.",
      confirm: 'Descarta',
      success: 'Edició descartada',
    },
    discardLocalChanges: {
      label: 'Descarta els canvis sense guardar',
      title: 'Vols descartar els canvis sense guardar?',
      message: "S'esborren els canvis d'este mòbil i «{{title}}» queda com el vas guardar.",
      confirm: 'Descarta',
      success: 'Canvis descartats',
    },
  },
  cancelDate: {
    label: 'Cancel·la una data',
    hint: 'Es veu de seguida, sense revisió.',
    rowLabel: 'Cancel·la {{date}}',
    title: 'Vols cancel·lar esta data?',
    message: "{{date}}\nQui l'haja guardada la vorà cancel·lada. No es pot desfer.",
    confirm: 'Cancel·la la data',
    keep: 'Mantín-la',
    success: 'Data cancel·lada',
  },
};
