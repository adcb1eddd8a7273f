import {DeviceEventEmitter, NativeModules} from 'react-native';
import {apiClient, REQUEST_TIMEOUT_MS, setApiSession} from '~api/client';
import {downloadInvoicePdf} from '~api/documents';
import {describePdfFile} from '~domain/documents';
import {files} from '~native/files';
import {device} from './support/nativeModules';
import {startHttpServer} from './support/startHttpServer';

const {ReactNativeBlobUtil, RNShare} = NativeModules;
const INVOICE = {id: 'invoice-1', number: 'CS0001-00001'};
const onExpire = jest.fn();
let server;

beforeAll(async () => {
  server = await startHttpServer();
  apiClient.defaults.baseURL = server.url;
});
beforeEach(() => setApiSession({token: 'token', onExpire}));
afterEach(() => jest.useRealTimers());
afterAll(() => server.stop());

function sendBody(response, status, type, body) {
  response.writeHead(status, {'content-type': type}).end(body);
}

const sendPdf = response => sendBody(response, 200, 'application/pdf', '%PDF-');

async function downloadWithResponse(sendResponse, invoice = INVOICE) {
  const download = downloadInvoicePdf(files, invoice);
  const [, response] = await server.receiveRequest();
  sendResponse(response);
  return files.storeFile(await download);
}

const listFilePaths = () =>
  [...device.files.keys()].filter(path => path.endsWith('.pdf'));

test('downloads are found by name until clearFiles, which also succeeds without files', async () => {
  const file = await downloadWithResponse(sendPdf);
  await downloadWithResponse(sendPdf, {
    id: 'invoice-2',
    number: 'CS0001-00002',
  });
  await files.shareFile(file);
  expect(await files.findFile(describePdfFile(INVOICE))).toEqual(file);
  expect(listFilePaths()).toHaveLength(3);

  await files.clearFiles();
  await files.clearFiles();

  expect(await files.findFile(describePdfFile(INVOICE))).toBeNull();
  expect(listFilePaths()).toEqual([]);
});

test('a 401 ends the session, and its body is not stored', async () => {
  await expect(
    downloadWithResponse(response =>
      sendBody(
        response,
        401,
        'application/json; charset=utf-8',
        '{"code":"unauthenticated"}',
      ),
    ),
  ).rejects.toMatchObject({status: 401, code: 'unauthenticated'});

  expect(onExpire).toHaveBeenCalledTimes(1);
  expect(await files.findFile(describePdfFile(INVOICE))).toBeNull();
});

test.each([
  [
    'a captive portal’s page',
    response => sendBody(response, 200, 'text/html', '<html>'),
  ],
  [
    'an interrupted download',
    response =>
      response
        .writeHead(200, {
          'content-type': 'application/pdf',
          'content-length': 99,
        })
        .write('%PDF-', () => response.destroy()),
  ],
  [
    'a download that ends after sign-out',
    response => {
      setApiSession(null);
      sendPdf(response);
    },
  ],
])('%s is not stored', async (_, sendResponse) => {
  await expect(downloadWithResponse(sendResponse)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(onExpire).not.toHaveBeenCalled();
  expect(await files.findFile(describePdfFile(INVOICE))).toBeNull();
});

test('a download is cancelled 15 seconds after its last data', async () => {
  jest.useFakeTimers();
  ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(() => {});
  const download = downloadInvoicePdf(files, INVOICE);
  const [, taskId] = ReactNativeBlobUtil.fetchBlob.mock.lastCall;

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', {
    taskId,
    written: 1,
    total: 2,
  });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  expect(ReactNativeBlobUtil.cancelRequest).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  await expect(download).rejects.toMatchObject({code: 'unreachable'});
  expect(ReactNativeBlobUtil.cancelRequest).toHaveBeenCalledTimes(1);
});

test('sharing uses a copy in the cache directory, and closing the share sheet is no error', async () => {
  const file = await downloadWithResponse(sendPdf);
  RNShare.open.mockResolvedValueOnce({success: false});

  await files.shareFile(file);
  await files.shareFile(file);

  const [{url, urls = [url]}] = RNShare.open.mock.lastCall;
  expect(urls).toEqual([
    expect.stringMatching(/^file:\/\/\/cache\/.+\/CS0001-00001\.pdf$/),
  ]);
});
