import type { Translations } from '../en';

export const account: Translations['account'] = {
  signIn: 'Iniciar sesión',
  reasons: {
    save: {
      title: 'Inicia sesión para guardar este plan',
      message: 'Guárdalo en una colección y tenlo a mano, incluso sin conexión.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> y te guardamos este plan.',
    },
    collections: {
      title: 'Guarda lo que te gusta',
      message: 'Inicia sesión y crea colecciones para el finde, los peques o tus próximas visitas.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> para abrir tus colecciones.',
    },
    upcoming: {
      title: 'No te pierdas ningún plan',
      message:
        'Inicia sesión para ver tus planes guardados día a día, con un recordatorio antes de cada uno.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> para ver tus próximos planes.',
    },
    myPlans: {
      title: 'Tu mes de un vistazo',
      message: 'Inicia sesión para ver en el calendario los planes que guardes.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> para ver tu calendario.',
    },
    appPlans: {
      title: 'Inicia sesión para añadirlo a tus planes',
      message: 'Lo tendrás en tu calendario de Eixim, en cualquier móvil.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> y lo añadimos a tus planes.',
    },
    follow: {
      title: 'Inicia sesión para seguir a creadores',
      message: 'Ten siempre a mano a la gente de aquí con tus mismos gustos.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> para empezar a seguir.',
    },
    review: {
      title: 'Inicia sesión para escribir una reseña',
      message: 'Cuenta qué tal fue. Nadie más verá tu correo.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> para escribir tu reseña.',
    },
    report: {
      title: 'Inicia sesión para denunciar o bloquear',
      message: 'Ayúdanos a cuidar Eixim. Quien lo escribió no sabrá que has sido tú.',
      codeMessage: 'Escribe el código que hemos enviado a <bold>{{email}}</bold> para continuar.',
    },
    apply: {
      title: 'Inicia sesión para crear planes',
      message: 'Tu solicitud y tus planes se guardarán en tu cuenta.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> para empezar tu solicitud.',
    },
    profile: {
      title: 'Haz tuya València',
      message: 'Guarda planes, recibe recordatorios y sigue a creadores de aquí.',
      codeMessage:
        'Escribe el código que hemos enviado a <bold>{{email}}</bold> y ya estás dentro.',
    },
  },
  email: {
    label: 'Correo electrónico',
    placeholder: 'nombre@ejemplo.com',
    hint: 'Sin contraseña: te enviamos un código, aunque sea tu primera vez.',
    enterCode: 'Ya tengo un código',
    submit: 'Enviar código',
    terms: 'Al continuar aceptas el <terms>aviso de privacidad y las normas</terms>.',
  },
  code: {
    title: 'Revisa tu correo',
    label: 'Código de acceso',
    incomplete: 'Escribe los {{digitCount}} dígitos.',
    submit: 'Continuar',
    resend: 'Reenviar',
    resendCountdown: 'Reenviar en {{countdown}}',
    resent: 'Te hemos enviado un código nuevo',
    changeEmail: 'Cambiar correo',
  },
  rateLimit: 'Podrás pedir otro código en {{countdown}}.',
  displayName: {
    addTitle: '¿Cómo te llamas?',
    editTitle: 'Tu nombre',
    message: 'Este nombre acompaña a lo que publiques. Tu correo sigue siendo privado.',
    label: 'Nombre público',
    submit: 'Guardar nombre',
  },
};
