import { parseDueDate } from '../../../../../test/captureOptions';

test.each([
  ['pasado manana recoger gafas', '2027-03-12', 'recoger gafas'],
  ['cena esta noche', '2027-03-10', 'cena'],
  ['correr mañana por la mañana', '2027-03-11', 'correr por la mañana'],
  ['ir al mercado mñn', '2027-03-11', 'ir al mercado'],
])('resolves relative days: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'ES')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['llamar el próximo viernes', '2027-03-12', 'llamar'],
  ['fisio el miercoles que viene', '2027-03-17', 'fisio'],
  ['junta el lunes de la próxima semana', '2027-03-15', 'junta'],
  ['charla para el martes 23', '2027-03-23', 'charla'],
  ['traje mañana jueves', '2027-03-11', 'traje'],
  ['dentista por la mañana el jueves', '2027-03-11', 'dentista por la mañana'],
  ['ir al parque el domingo', '2027-03-14', 'ir al parque'],
])('resolves weekdays: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'ES')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['pedir cita la semana que viene', '2027-03-15', 'pedir cita'],
  ['trastero este finde', '2027-03-13', 'trastero'],
  ['súper el fin de semana', '2027-03-13', 'súper'],
])('resolves weeks and weekends: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'ES')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['llamar la próx. semana', '2027-03-15'],
  ['llamar la semana próxi', null],
  ['pagar el mes proxi', null],
])('the dot of "próx." matches no letter of a half-typed word: %s', (text, expectedDueAt) => {
  expect(parseDueDate(text, 'ES')[0]).toBe(expectedDueAt);
});

test.each([
  ['analítica dentro de quince días', '2027-03-25', 'analítica'],
  ['prueba en una semana y media', '2027-03-21', 'prueba'],
  ['responder en 3 días hábiles', '2027-03-15', 'responder'],
])('resolves durations: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'ES')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['DNI el veintidós de junio', '2027-06-22', 'DNI'],
  ['entregar para el 1º de mayo', '2027-05-01', 'entregar'],
  ['IVA antes del 20 abr', '2027-04-20', 'IVA'],
  ['pediatra el 18 a las 10', '2027-03-18', 'pediatra a las 10'],
  ['pagar el 3 del mes que viene', '2027-04-03', 'pagar'],
])('resolves calendar dates: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'ES')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  ['vecinos el primer martes de abril', '2027-04-06', 'vecinos'],
  ['facturas a fin de mes', '2027-03-31', 'facturas'],
  ['ruedas a principios de mayo', '2027-05-01', 'ruedas'],
])('resolves parts of months: %s', (text, expectedDueAt, expectedTitle) => {
  expect(parseDueDate(text, 'ES')).toEqual([expectedDueAt, expectedTitle]);
});

test.each([
  'vuelos a Santo Domingo',
  'hablar con Domingo',
  'ofertas del viernes negro',
  'pasar por la calle 5 de Mayo',
  'casa frente al mar',
])('gives no date for names: %s', (text) => {
  expect(parseDueDate(text, 'ES')).toEqual([null, text]);
});

test.each(['estudiar cada mañana', 'turno de mañana', 'pastilla mañana y tarde'])(
  'gives no date for the morning: %s',
  (text) => {
    expect(parseDueDate(text, 'ES')).toEqual([null, text]);
  },
);

test.each([
  'leer el periódico de hoy',
  'preparar la clase del lunes',
  'pagar lo que compré el sábado',
  'revisar el lunes pasado',
])('gives no date for possessives and the past: %s', (text) => {
  expect(parseDueDate(text, 'ES')).toEqual([null, text]);
});

test.each([
  'natación los martes',
  'clases de lunes a viernes',
  'gimnasio lunes, miércoles y viernes',
  'pagar el 5 de cada mes',
])('gives no date for repetitions: %s', (text) => {
  expect(parseDueDate(text, 'ES')).toEqual([null, text]);
});

test.each(['subir el 10% el precio', 'comprar 2 set de sábanas', 'reservar mesa para 4'])(
  'gives no date for quantities: %s',
  (text) => {
    expect(parseDueDate(text, 'ES')).toEqual([null, text]);
  },
);

test.each(['factura emitida el 15/2', 'me llamó el lunes, devolver llamada'])(
  'gives no date for a completed action: %s',
  (text) => {
    expect(parseDueDate(text, 'ES')).toEqual([null, text]);
  },
);

test.each(['leer el periódico Hoy', 'parada 9 de Julio', 'Domingo me debe 20'])(
  'gives no date for a title, a place or a person: %s',
  (text) => {
    expect(parseDueDate(text, 'ES')).toEqual([null, text]);
  },
);

test.each([
  ['dejar pagado el viernes', '2027-03-12'],
  ['lo llamaré el lunes', '2027-03-15'],
  ['vie 19 entrega final', '2027-03-19'],
  ['posada dic 16', '2027-12-16'],
])('resolves a date that resembles a rejected one: %s', (text, expectedDueAt) => {
  expect(parseDueDate(text, 'ES')[0]).toBe(expectedDueAt);
});
