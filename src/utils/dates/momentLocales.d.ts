// moment ships its locale files without type declarations.
declare module 'moment/locale/*';
