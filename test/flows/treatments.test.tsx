import {
  MAX_TREATMENT_DOSE_LENGTH,
  MAX_TREATMENT_NAME_LENGTH,
} from '../../src/domain/model';
import { createTreatment } from '../support/createRecords';
import {
  enterText,
  expectNoWriteError,
  getButton,
  pickDate,
  pressControl,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';

const CALCIUM = createTreatment({ name: 'Calcium', dose: '500 mg' });

async function openTreatments(treatments) {
  const app = await renderApp({ diary: { treatments } });
  await pressControls('Settings', /^Treatments/);
  return {
    ...app,
    readTreatments: async () => (await app.readDiary()).treatments,
  };
}

describe('a new treatment', () => {
  async function openNewTreatment() {
    const app = await openTreatments([]);
    await pressControl('Add a treatment');
    return app;
  }

  test('is saved as ongoing and listed', async () => {
    const { readTreatments } = await openNewTreatment();
    await enterText('Name', 'Iron');
    await enterText('Dose', '20 mg');
    await pickDate('Start date', '2027-02-01');
    await pressControl('Save');
    expect(getButton(/^Iron/)).toHaveTextContent(/20 mg/);
    expect(await readTreatments()).toMatchObject([
      { name: 'Iron', dose: '20 mg', startDate: '2027-02-01', endDate: null },
    ]);
  });

  test.each(['', '   '])('is refused with the name %j', async name => {
    const { readTreatments } = await openNewTreatment();
    await enterText('Name', name);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name/);
    expect(await readTreatments()).toEqual([]);
  });

  test.each([
    ['Name', MAX_TREATMENT_NAME_LENGTH],
    ['Dose', MAX_TREATMENT_DOSE_LENGTH],
  ])('is refused when %s exceeds %i characters', async (label, maxLength) => {
    const { readTreatments } = await openNewTreatment();
    await enterText('Name', 'Iron');
    await enterText(label, 'a'.repeat(maxLength + 1));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 1 character/);
    expectNoWriteError();
    expect(await readTreatments()).toEqual([]);
  });

  test('is refused when it ends before it starts', async () => {
    const { readTreatments } = await openNewTreatment();
    await enterText('Name', 'Iron');
    await pressControl('Ongoing', 'switch');
    await pickDate('End date', '2027-03-20');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /The end is before the start/,
    );
    expect(await readTreatments()).toEqual([]);
  });

  test('keeps its text after a failed write', async () => {
    const { adapters } = await openNewTreatment();
    await enterText('Name', 'Iron');
    adapters.disk.isFull = true;
    await pressControl('Save');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iron');
  });
});

describe('a saved treatment', () => {
  async function openSavedTreatment() {
    const app = await openTreatments([CALCIUM]);
    await pressControl(/^Calcium/);
    return app;
  }

  test('is updated under the same id', async () => {
    const { readTreatments } = await openSavedTreatment();
    await enterText('Dose', '1 g');
    await pressControl('Save');
    expect(getButton(/^Calcium/)).toHaveTextContent(/1 g/);
    expect(await readTreatments()).toEqual([{ ...CALCIUM, dose: '1 g' }]);
  });

  test('ends today when Ongoing is turned off', async () => {
    const { readTreatments } = await openSavedTreatment();
    await pressControls('Ongoing', 'Save');
    expect(await readTreatments()).toEqual([
      { ...CALCIUM, endDate: '2027-03-21' },
    ]);
  });

  test('is deleted after a confirmation', async () => {
    const { readTreatments } = await openSavedTreatment();
    await pressControls('Delete treatment', 'Delete');
    expect(screen.getByText('No treatments yet')).toBeOnTheScreen();
    expect(await readTreatments()).toEqual([]);
  });
});
