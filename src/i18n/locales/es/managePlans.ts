import type { Translations } from '../en';

export const managePlans: Translations['managePlans'] = {
  title: 'Gestionar planes',
  filters: {
    all: 'Todos',
    rejected: 'Por corregir',
    draft: 'Borradores',
    pending: 'En revisión',
    published: 'Publicados',
    archived: 'Archivados',
  },
  statuses: {
    rejected: 'Por corregir',
    draft: 'Borrador',
    pending: 'En revisión',
    published: 'Publicado',
    archived: 'Archivado',
  },
  editStatuses: {
    rejected: 'Publicado, edición rechazada',
    draft: 'Publicado, edición sin enviar',
    pending: 'Publicado, edición en revisión',
  },
  untitled: 'Plan sin título',
  localOnly: 'Solo en este móvil',
  localChanges: 'Cambios sin guardar en este móvil',
  localChangesWarning: 'Se borran los cambios sin guardar de este móvil.',
  rejectReason: 'Qué hay que cambiar',
  archiveReason: 'Archivado por Eixim',
  openMenu: 'Opciones de {{title}}',
  viewLive: 'Ver el plan publicado',
  empty: {
    title: 'Aún no tienes planes',
    message: 'Empieza por ese sitio al que siempre llevas a tus amigos.',
  },
  creatorsOnly: 'Envía tu solicitud para escribir tus propios planes.',
  removals: {
    delete: {
      label: 'Eliminar plan',
      title: '¿Eliminar «{{title}}»?',
      message: 'Se borran su texto, sus fotos y sus fechas. No se puede deshacer.',
      confirm: 'Eliminar',
      success: 'Plan eliminado',
    },
    archive: {
      label: 'Archivar plan',
      title: '¿Archivar «{{title}}»?',
      message:
        'Desaparece de Eixim al momento y quienes lo guardaron pierden sus recordatorios. Para recuperarlo hace falta otra revisión.',
      confirm: 'Archivar',
      success: 'Plan archivado',
    },
    discardRevision: {
      label: 'Descartar edición',
      title: '¿Descartar tu edición?',
      message: 'Se borran tus cambios y «{{title}}» queda como se aprobó por última vez.',
      confirm: 'Descartar',
      success: 'Edición descartada',
    },
    discardLocalChanges: {
      label: 'Descartar cambios sin guardar',
      title: '¿Descartar los cambios sin guardar?',
      message: 'Se borran los cambios de este móvil y «{{title}}» queda como lo guardaste.',
      confirm: 'Descartar',
      success: 'Cambios descartados',
    },
  },
  cancelDate: {
    label: 'Cancelar una fecha',
    hint: 'Se ve al momento, sin revisión.',
    rowLabel: 'Cancelar {{date}}',
    title: '¿Cancelar esta fecha?',
    message: '{{date}}\nQuienes la guardaron la verán cancelada. No se puede deshacer.',
    confirm: 'Cancelar fecha',
    keep: 'Mantenerla',
    success: 'Fecha cancelada',
  },
};
