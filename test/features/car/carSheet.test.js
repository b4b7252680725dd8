import { pressControls, renderHub } from '../../support/renderApp';

const exportCarList = async () => {
  const { services } = await renderHub({
    players: [
      { name: 'Ann', phone: '090-1111-2222', email: 'ann@example.com', note: 'Often late' },
      { name: 'Ben', needsPickup: true, pickupArea: 'North' },
      'Cho',
      'Dan',
      { name: 'Eve', travelsIndependently: true },
      { name: 'Fay', travelsIndependently: true, attendance: 'declined' },
    ],
    cars: [
      {
        driver: 'Ann',
        passengers: ['Ben'],
        departTime: '06:00',
        departPlace: 'Station',
        pickupNote: 'East exit',
      },
      { label: 'Van', passengers: ['Cho'] },
      { label: 'Empty car' },
    ],
  });
  await pressControls('Cars', 'Menu', 'Car list (PDF)');
  return services.createPdf.mock.calls[0][0];
};

const listBodyRows = html =>
  html
    .split('<tr')
    .map(row => (row.match(/<td.*?<\/td>/gs) ?? []).map(cell => cell.replace(/<.*?>/g, '')))
    .filter(cells => cells.length > 0);

test('the car list has each occupied car, then those with no ride and the independent travellers', async () => {
  expect(listBodyRows(await exportCarList())).toEqual([
    ['Car 1', 'Ann', '06:00 Station\nNorth, time to be confirmed (Ben)', 'Ben'],
    ['East exit'],
    ['Van', 'No driver', '', 'Cho'],
    ['Dan'],
    ['Eve'],
  ]);
});

test('the car list has no contact details or private notes', async () => {
  expect(await exportCarList()).not.toMatch(/090-1111|example\.com|Often late/);
});
