import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Gradient } from './Gradient';

test("a Modal on a gradient is not inside the library's view", () => {
  render(
    <Gradient>
      <Modal />
    </Gradient>,
  );
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.UNSAFE_getByType(LinearGradient).findAllByType(Modal)).toEqual(
    [],
  );
});
