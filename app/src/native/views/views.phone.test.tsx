import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { isAndroid } from '../../../../dev/phone/testing';
import { files } from '../files';
import { BarcodeScanner, Viewfinder } from './Camera';
import { PdfPreview } from './PdfPreview';
import { Picker } from './Picker';

test('the viewfinder takes an unmirrored picture with the front camera', async () => {
  const picture = { uri: 'file:///shot.jpg', width: 3024, height: 4032 };
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ ...picture, format: 'jpg' });
  const [ref, onReady, onError] = [createRef(), jest.fn(), jest.fn()];
  render(<Viewfinder ref={ref} facing="front" onReady={onReady} onError={onError} />);
  expect(screen.root.props).toMatchObject({ facing: 'front', mirror: false });

  screen.root.props.onCameraReady();
  expect(onReady).toHaveBeenCalledTimes(1);
  expect(await ref.current.capture()).toEqual(picture);
  screen.root.props.onMountError({ nativeEvent: { message: 'In use' } });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('the scanner reports a retail barcode’s digits', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} />);
  expect(screen.root.props.barcodeScannerSettings.barcodeTypes).not.toContain('qr');
  screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'ean13', data: '4006381333931' } });
  expect(onScan.mock.calls).toEqual([['4006381333931']]);
});

test('a PDF is on disk only while it is previewed', async () => {
  const pdf = Uint8Array.of(37, 80, 68, 70);
  render(<PdfPreview pdf={pdf} onError={jest.fn()} />);
  const { props } = await waitFor(() => screen.UNSAFE_getByType('Pdf'), { timeout: 30_000 });
  expect(await files.read(props.source.uri)).toEqual(pdf);
  screen.unmount();
  await waitFor(async () => expect(await files.list(files.scratch)).toEqual([]));
});

describe.each(['Pacific/Auckland', 'America/Los_Angeles'])('the picker in %s', (zone) => {
  function open(props) {
    setTimeZone(zone);
    const onChange = jest.fn();
    render(<Picker label="When" onChange={onChange} {...props} />);
    if (!isAndroid) return { ...screen.UNSAFE_getByType(DateTimePicker).props, onChange };
    const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    fireEvent.press(screen.getByRole('button', { name: /^When, / }));
    return { ...dialog.mock.lastCall[0], onChange };
  }

  test('shows and returns a local day, and allows all of the last one', () => {
    const picker = open({ mode: 'date', value: '2027-06-03', max: '2027-06-03' });
    expect(picker.value.toDateString()).toBe('Thu Jun 03 2027');
    expect(picker.maximumDate).toEqual(new Date('2027-06-03T23:59'));
    picker.onValueChange({}, new Date('2027-06-01T00:10'));
    picker.onValueChange({}, new Date('2027-06-02T23:50'));
    expect(picker.onChange.mock.calls).toEqual([['2027-06-01'], ['2027-06-02']]);
  });

  test('shows and returns a time that no zone shifts', () => {
    const picker = open({ mode: 'time', value: '02:30' });
    const shown = { timeZone: picker.timeZoneName, timeStyle: 'short' };
    expect(picker.value.toLocaleTimeString('en-GB', shown)).toBe('02:30');
    picker.onValueChange({}, new Date(picker.value.getTime() + 3_600_000));
    expect(picker.onChange.mock.calls).toEqual([['03:30']]);
  });
});
