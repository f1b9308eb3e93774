import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';
import { createFakeServices } from '../../test/fakes/appServices';
import { ServicesProvider } from '../services/ServicesProvider';
import { StoredImage } from './StoredImage';

const services = createFakeServices();

function buildImage(fileName) {
  return (
    <ServicesProvider services={services}>
      <StoredImage fileName={fileName} placeholder={<Text>placeholder</Text>} style={{}} />
    </ServicesProvider>
  );
}

function renderMissingImage() {
  render(buildImage('photo.jpg'));
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

test('shows the placeholder when the file is missing', () => {
  renderMissingImage();

  expect(screen.getByText('placeholder')).toBeOnTheScreen();
});

test('loads a missing file again after sync has downloaded it', () => {
  renderMissingImage();

  screen.rerender(buildImage(null));
  screen.rerender(buildImage('photo.jpg'));

  expect(screen.queryByText('placeholder')).toBeNull();
});
