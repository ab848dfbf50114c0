import { createOccurrence, createPlanDetail, createVenueDetail } from '@test/factories/plan';

import { formatShareMessage } from './formatShareMessage';

const NOW = new Date('2027-06-12T10:00+02:00');

it('lists the title, absolute date, price, address, maps link and deep link', () => {
  const occurrence = createOccurrence({ id: 'date-1', startsAt: '2027-06-12T21:00+02:00' });
  const plan = createPlanDetail({
    id: 'plan-1',
    title: 'Jazz & wine',
    priceMin: 0,
    venueName: 'La Cova',
    address: 'Carrer de la Pau, 5',
    lat: 39.4735,
    lon: -0.3741,
  });

  expect(formatShareMessage(plan, occurrence, NOW, 'en').split('\n')).toEqual([
    'Jazz & wine',
    'Saturday 12 June · 21:00',
    'Free',
    'La Cova, Carrer de la Pau, 5, València',
    'https://www.google.com/maps/search/?api=1&query=39.4735%2C-0.3741',
    '',
    'Eixim: eixim://plans/plan-1?occurrenceId=date-1',
  ]);
});

it("gives a venue's weekly hours in place of a date", () => {
  const venue = createVenueDetail({
    openingHours: [{ weekday: 0, opens: '10:00', closes: '14:00' }],
  });

  expect(formatShareMessage(venue, null, NOW, 'es')).toContain(
    'Lunes – Sábado: Cerrado\nDomingo: 10:00–14:00',
  );
});

it('does not repeat the city of an address that already ends in it', () => {
  const venue = createVenueDetail({ address: 'Calle Cádiz 10, 46006 Valencia' });

  expect(formatShareMessage(venue, null, NOW, 'en')).toContain(
    '\nCalle Cádiz 10, 46006 Valencia\n',
  );
});
