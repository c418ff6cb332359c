import { render, screen } from '@testing-library/react-native';
import { ListCell } from '@/components/data/ListCell';

test("a late measurement goes to the row's present place, and nowhere once the row has gone", () => {
  const heard = [];
  const cellAt = (place) => <ListCell testID="row" onLayout={() => heard.push(place)} />;
  render(cellAt(7));
  const late = screen.getByTestId('row').props.onLayout;

  screen.rerender(cellAt(2));
  late({});
  screen.unmount();
  late({});
  expect(heard).toEqual([2]);
});
