import type * as en from '../en/note';
import type { Messages } from '../messages';

export const note: Messages<typeof en.note> = {
  title: 'Nota',
  tabs: '¿Para qué registro es la nota?',
  latestEntry: {
    star: 'Estrella, {{time}}',
    setback: 'Tropiezo, {{time}}',
    unspecified: 'Último registro, {{time}}',
  },
  latestEntryWithoutTime: {
    star: 'Última estrella',
    setback: 'Último tropiezo',
    unspecified: 'Último registro',
  },
  newEntry: 'Nuevo registro',
  text: '¿Qué pasó?',
  recent: 'Notas recientes',
  save: {
    star: 'Guardar en esta estrella',
    setback: 'Guardar en este tropiezo',
    unspecified: 'Guardar en este registro',
  },
  log: { star: 'Dar estrella', setback: 'Anotar tropiezo' },
  logLabel: { star: 'Dar estrella con esta nota', setback: 'Anotar tropiezo con esta nota' },
  loadFailed: 'No se ha podido cargar el último registro. Cierra la nota y vuelve a intentarlo.',
};
