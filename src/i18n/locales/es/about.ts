import type { Translations } from '../en';

export const about: Translations['about'] = {
  title: 'Privacidad y normas',
  tagline: 'Planes en València, elegidos por gente que vive aquí.',
  badges: {
    free: 'Gratis',
    noAds: 'Sin anuncios',
    noTracking: 'Sin rastreo',
  },
  sections: {
    privacy: 'Qué guardamos y por qué',
    terms: 'Normas para publicar',
    credits: 'Fuentes de los datos',
  },
  topics: {
    account: {
      title: 'Tu cuenta',
      body: 'Tu correo, para enviarte los códigos de acceso, y un identificador aleatorio por cada móvil en el que inicies sesión. Tu nombre, tus ajustes, tus colecciones y a quién sigues o bloqueas, para que lo tengas en cualquier móvil. Los demás nunca ven tu correo.',
    },
    posts: {
      title: 'Lo que publicas',
      body: 'Tus reseñas, tus planes publicados y tu página son públicos y llevan tu nombre. Las solicitudes y las denuncias solo las lee nuestro equipo.',
    },
    location: {
      title: 'Tu ubicación',
      body: 'Solo se usa con tu permiso, para enseñarte lo que tienes cerca. Se redondea a unos 100 metros antes de llegarnos y nunca la guardamos.',
    },
    statistics: {
      title: 'Sin anuncios ni rastreo',
      body: 'No te seguimos por otras apps ni vendemos tus datos. Quienes crean planes ven totales diarios de visitas, guardados y añadidos al calendario, sin saber de quién son.',
    },
    mapbox: {
      title: 'Qué recibe Mapbox',
      body: 'Mapbox dibuja el mapa, así que recibe tu dirección IP, la zona que miras, datos básicos de tu móvil y un identificador para contar sesiones. Desactivamos su telemetría y no recibe nada de tu cuenta ni de tus búsquedas.',
    },
    phone: {
      title: 'En tu móvil',
      body: 'Los planes recientes y los guardados se quedan en tu móvil para que los leas sin conexión. Al cerrar sesión, tus planes guardados y tus recordatorios se borran del móvil.',
    },
    deletion: {
      title: 'Vete cuando quieras',
      body: 'Elimina tu cuenta desde Perfil y tus datos se borran al momento. Los planes que hayas publicado se archivan sin tu nombre.',
    },
    honesty: {
      title: 'Que sea cierto y tuyo',
      body: 'Escribe desde tu experiencia y usa solo textos y fotos que tengas derecho a compartir. Siguen siendo tuyos; permites que Eixim los muestre.',
    },
    respect: {
      title: 'Con respeto',
      body: 'No toleramos el acoso, el odio, el contenido sexual o ilegal, el spam ni los datos personales de otras personas.',
    },
    moderation: {
      title: 'Revisamos lo que se publica',
      body: 'Cada plan se revisa antes de aparecer. Puedes denunciar una reseña o bloquear a quien la escribió, y retiramos lo que incumpla estas normas.',
    },
    cityData: {
      title: 'Calles y distritos',
      body: 'Fuente de los datos: Ajuntament de València – Dades Obertes, CC BY 4.0. Calles de octubre de 2026 y distritos de 2024, modificados para Eixim.',
    },
    mapData: {
      title: 'Mapa',
      body: '© Mapbox, © colaboradores de OpenStreetMap.',
    },
  },
  support: 'Escríbenos',
  noMailApp: 'No hay ninguna app de correo. Escribe a {{email}}',
  version: 'Versión {{version}}',
};
