import {screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';

import {addProduct} from '../../../dev/testing/actions';
import {press, startTestApp} from '../../../dev/testing/testApp';
import {selectProducts} from '../../features/catalog/selectors';
import {syncNow} from '../../features/sync/thunks';

const PHOTO = {contentType: 'image/jpeg', base64: '/9j/AAAA'};
const PHOTO_URI = 'data:image/jpeg;base64,/9j/AAAA';

async function openPhotoSheet(pickResult, fields = {}) {
  const app = await startTestApp();
  app.services.photoPicker.pick = async () => pickResult;
  await app.render('ProductEdit', {productId: await app.dispatch(addProduct(fields))});
  await press('Photo or icon');
  return app;
}

const listImageUris = () =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

describe('choosing', () => {
  test('a picked photo is stored with the product', async () => {
    const app = await openPhotoSheet({status: 'picked', photo: PHOTO});
    await press('Camera');

    await press('Save product');

    const {photoId} = selectProducts(app.state)[0];
    expect(await app.services.openPhotoFiles(app.account.id).read(photoId)).toEqual(PHOTO);
  });

  test('a denied camera gives a hint and leaves the photo empty', async () => {
    await openPhotoSheet({status: 'denied'});

    await press('Camera');

    expect(screen.getByText(/may not use the camera/)).toBeOnTheScreen();
    expect(listImageUris()).toEqual([]);
  });

  test('refuses a photo over 500 KB', async () => {
    await openPhotoSheet({status: 'picked', photo: {...PHOTO, base64: 'A'.repeat(700_000)}});

    await press('Gallery');

    expect(screen.getByText('This photo is over 500 KB. Choose another.')).toBeOnTheScreen();
  });

  test('removes the photo', async () => {
    const app = await openPhotoSheet(undefined, {photoId: 'photo'});
    await press('Remove photo');

    await press('Save product');

    expect(selectProducts(app.state)[0].photoId).toBeUndefined();
  });

  test('stores the chosen tint', async () => {
    const app = await openPhotoSheet();
    await press('Violet', 'radio');
    await press('Done');

    await press('Save product');

    expect(selectProducts(app.state)[0].tint).toBe('violet');
  });
});

describe("another phone's photo", () => {
  async function openListBeforeUpload() {
    const app = await startTestApp();
    await app.dispatch(addProduct({photoId: 'late'}));
    await app.dispatch(syncNow());
    await app.render('Products');
    expect(listImageUris()).toEqual([]);
    app.server.routes['GET /photos/late'] = () => ({status: 200, body: PHOTO});
    return app;
  }

  test('shows after the next sync', async () => {
    const app = await openListBeforeUpload();

    await app.advanceClock(100);
    await app.run(syncNow());

    await waitFor(() => expect(listImageUris()).toContain(PHOTO_URI));
  });

  test('shows after a second, without a sync', async () => {
    const app = await openListBeforeUpload();

    await app.advanceClock(1000);

    await waitFor(() => expect(listImageUris()).toContain(PHOTO_URI));
  });

  test('is downloaded once when two products share it', async () => {
    const app = await startTestApp();
    const download = jest.fn(() => ({status: 200, body: PHOTO}));
    app.server.routes['GET /photos/shared'] = download;
    await app.dispatch(addProduct({name: 'Tea', photoId: 'shared'}));
    await app.dispatch(addProduct({name: 'Tea (copy)', photoId: 'shared'}));

    await app.render('Products');

    await waitFor(() => expect(listImageUris()).toContain(PHOTO_URI));
    expect(download).toHaveBeenCalledTimes(1);
  });
});
