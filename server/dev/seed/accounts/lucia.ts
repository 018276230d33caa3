import { getDateInDays } from '../dates.js';
import type { AccountSeed } from '../seed-types.js';

export const LUCIA: AccountSeed = {
  email: 'lucia@example.com',
  displayName: 'Lucía',
  locale: 'es',
  contexts: ['Oficina', 'Casa', 'Recados'],
  goals: [
    {
      title: 'Boletín',
      note: 'Un número al mes, sin prisas de última hora.',
      species: 'tulip',
      ageDays: 31,
      idleDays: 3,
      completedTitles: [
        'Elegir la plantilla',
        'Limpiar la lista de suscriptores',
        'Entrevistar al equipo de diseño',
      ],
      tasks: [
        { title: 'Draft the spring newsletter', dueInDays: 10 },
        { title: 'Elegir las fotos de portada', urgency: 'high', dueInDays: 1, context: 'Oficina' },
      ],
    },
    {
      title: 'Carné de conducir',
      species: 'lemon',
      ageDays: 26,
      idleDays: 4,
      completedTitles: ['Apuntarme a la autoescuela', 'Aprobar el teórico'],
      tasks: [
        { title: 'Pagar las tasas del examen', urgency: 'critical', dueInDays: -1 },
        { title: 'Reservar cinco prácticas' },
      ],
    },
    {
      title: 'Camino de Santiago',
      species: 'sunflower',
      ageDays: 12,
      idleDays: 2,
      completedTitles: ['Decidir las etapas'],
      tasks: [
        {
          title: 'Comprar la mochila',
          context: 'Recados',
          details: 'De 35 litros, con funda para la lluvia',
        },
        { title: 'Sacar el billete a Sarria', dueInDays: 15 },
      ],
    },
  ],
  tasksWithoutGoal: [{ title: 'Cambiar la bombilla del pasillo', urgency: 'low', context: 'Casa' }],
  inboxItems: [
    { text: 'Pedir la receta de croquetas a la abuela', ageHours: 52 },
    {
      text: 'Recoger las gafas @Recados\nCierran de dos a cinco',
      ageHours: 5,
      tokens: [{ kind: 'context', match: '@Recados', value: 'Recados' }],
    },
    {
      text: 'Llamar al banco mañana',
      ageHours: 0.1,
      tokens: [{ kind: 'date', match: 'mañana', value: getDateInDays(1) }],
    },
  ],
};
