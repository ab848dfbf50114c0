import type { Translations } from '../en';

export const account: Translations['account'] = {
  signIn: 'Inicia sessió',
  reasons: {
    save: {
      title: 'Inicia sessió per a guardar este pla',
      message: "Guarda'l en una col·lecció i tin-lo a mà, fins i tot sense connexió.",
      codeMessage: 'Escriu el codi que hem enviat a <bold>{{email}}</bold> i et guardem este pla.',
    },
    collections: {
      title: "Guarda el que t'agrada",
      message:
        'Inicia sessió i crea col·leccions per al cap de setmana, els xiquets o les visites.',
      codeMessage:
        'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a obrir les teues col·leccions.',
    },
    upcoming: {
      title: 'No et perdes cap pla',
      message:
        'Inicia sessió per a vore els teus plans guardats dia a dia, amb un recordatori abans de cada un.',
      codeMessage:
        'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a vore els teus pròxims plans.',
    },
    myPlans: {
      title: "El teu mes d'una ullada",
      message: 'Inicia sessió per a vore en el calendari els plans que guardes.',
      codeMessage:
        'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a vore el teu calendari.',
    },
    appPlans: {
      title: 'Inicia sessió per a afegir-lo als teus plans',
      message: "El tindràs en el teu calendari d'Eixim, en qualsevol mòbil.",
      codeMessage:
        "Escriu el codi que hem enviat a <bold>{{email}}</bold> i l'afegim als teus plans.",
    },
    follow: {
      title: 'Inicia sessió per a seguir creadors',
      message: "Tin sempre a mà la gent d'ací amb els teus gustos.",
      codeMessage:
        'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a començar a seguir.',
    },
    review: {
      title: 'Inicia sessió per a escriure una ressenya',
      message: 'Conta com va anar. Ningú més vorà el teu correu.',
      codeMessage:
        'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a escriure la teua ressenya.',
    },
    report: {
      title: 'Inicia sessió per a denunciar o bloquejar',
      message: "Ajuda'ns a cuidar Eixim. Qui ho va escriure no sabrà que has sigut tu.",
      codeMessage: 'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a continuar.',
    },
    apply: {
      title: 'Inicia sessió per a crear plans',
      message: 'La teua sol·licitud i els teus plans es guardaran en el teu compte.',
      codeMessage:
        'Escriu el codi que hem enviat a <bold>{{email}}</bold> per a començar la teua sol·licitud.',
    },
    profile: {
      title: 'Fes teua València',
      message: "Guarda plans, rep recordatoris i seguix creadors d'ací.",
      codeMessage: 'Escriu el codi que hem enviat a <bold>{{email}}</bold> i ja estàs dins.',
    },
  },
  email: {
    label: 'Correu electrònic',
    placeholder: 'nom@exemple.com',
    hint: "Sense contrasenya: t'enviem un codi, encara que siga la primera vegada.",
    enterCode: 'Ja tinc un codi',
    submit: 'Envia el codi',
    terms: "Si continues, acceptes <terms>l'avís de privacitat i les normes</terms>.",
  },
  code: {
    title: 'Revisa el teu correu',
    label: "Codi d'accés",
    incomplete: 'Escriu els {{digitCount}} dígits.',
    submit: 'Continua',
    resend: 'Reenvia',
    resendCountdown: 'Reenvia en {{countdown}}',
    resent: "T'hem enviat un codi nou",
    changeEmail: 'Canvia el correu',
  },
  rateLimit: 'Podràs demanar un altre codi en {{countdown}}.',
  displayName: {
    addTitle: 'Com et diuen?',
    editTitle: 'El teu nom',
    message: 'Este nom acompanya el que publiques. El teu correu continua sent privat.',
    label: 'Nom públic',
    submit: 'Guarda el nom',
  },
};
