// React gives an element a new props object whenever its parent renders it, so
// an unchanged object shows that no render happened.
import {screen} from '@testing-library/react-native';
import {VirtualizedList} from 'react-native';
import {
  buildFullHousehold,
  launchApp,
  MARIA,
  openPerson,
  press,
  RAVI,
  typeText,
} from '../support/appDriver';

/** Resolves to how many elements under `root` rendered during `performAction`. */
async function countRenderedElements(root, performAction) {
  const listProps = () => root.findAll(() => true).map(({props}) => props);
  const propsBefore = new Set(listProps());
  await performAction();
  return listProps().filter(props => !propsBefore.has(props)).length;
}

function getCard({id}) {
  return screen.root.find(({props}) => props.staff?.id === id);
}

function logMariasDay() {
  return press(/^Log today.+Maria Santos/);
}

beforeEach(() => launchApp({household: buildFullHousehold(), plan: 'pro'}));

test('logging a day renders that person’s card', async () => {
  expect(
    await countRenderedElements(getCard(MARIA), logMariasDay),
  ).toBeGreaterThan(0);
});

test('logging a day does not render another person’s card', async () => {
  expect(await countRenderedElements(getCard(RAVI), logMariasDay)).toBe(0);
});

test.each([
  ['Deadlines', 'Edit profile', 'Name'],
  ['Deadlines', 'Add deadline', 'Label'],
  ['Hours', 'Add hours', 'Note'],
  ['Leave', 'Add leave', 'Note'],
  ['Notes', 'Add note', 'Note'],
])(
  'over %s, typing in the form of "%s" renders no list',
  async (segment, action, fieldLabel) => {
    await openPerson(MARIA, segment);
    await press(action);
    // The staff list and the segment's list stay mounted under the form.
    const lists = screen.UNSAFE_getAllByType(VirtualizedList);

    const renderedCounts = [];
    for (const [listIndex, list] of lists.entries()) {
      renderedCounts.push(
        await countRenderedElements(list, () =>
          typeText(fieldLabel, `Text ${listIndex}`),
        ),
      );
    }

    expect(renderedCounts).toEqual([0, 0]);
  },
);
