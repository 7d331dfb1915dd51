// Runs in a browser or a web view.
import { pageText } from '@notebook/domain/importing/pageText';
import { createWorker, OEM } from 'tesseract.js';
import { stopIfCancelled, type Progress } from './importProblem';

/** Copied to `public/ocr` at build time by `copyRecognizer.js`. */
const ENGINE_FILES = ['worker.min.js', 'tesseract-core-simd-lstm.wasm.js', 'eng.traineddata'];
/** About 220 dots an inch on A4. More only slows the engine. */
const LONG_SIDE_MAX_PX = 2_600;

/** A web view's page is a file, which `fetch` and workers refuse and XMLHttpRequest reads. */
const asBlobUrl = (url: string) =>
  new Promise<string>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onloadend = () =>
      request.response && request.status < 400
        ? resolve(URL.createObjectURL(new Blob([request.response], { type: 'text/javascript' })))
        : reject(new Error(`${url} did not load`));
    request.send();
  });

/** Drawing applies the camera's rotation, and takes any format that the browser shows. */
async function drawPhoto(uri: string) {
  const photo = new Image();
  photo.src = uri;
  await photo.decode();
  const scale = Math.min(1, LONG_SIDE_MAX_PX / Math.max(photo.width, photo.height));
  const canvas = document.createElement('canvas');
  canvas.width = photo.width * scale;
  canvas.height = photo.height * scale;
  canvas.getContext('2d')!.drawImage(photo, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function readPage(photoUri: string, baseUrl: string, progress: Progress) {
  const { signal, onProgress } = progress;
  const photo = await drawPhoto(photoUri);
  const urls = await Promise.all(ENGINE_FILES.map((file) => asBlobUrl(`${baseUrl}ocr/${file}`)));
  stopIfCancelled(signal);
  let stop!: (cause: unknown) => void;
  const stopped = new Promise<never>((_resolve, reject) => (stop = reject));
  signal.addEventListener('abort', stop);
  const starting = createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: urls[0],
    workerBlobURL: false,
    // The library reads the end of one path and adds to the other; a fragment absorbs both.
    corePath: `${urls[1]}#.js`,
    langPath: `${urls[2]}#`,
    cacheMethod: 'none',
    errorHandler: stop,
    logger: (step) => step.status === 'recognizing text' && onProgress(step.progress),
  });
  try {
    const worker = await Promise.race([starting, stopped]);
    const reading = worker.recognize(photo, { rotateAuto: true }, { blocks: true });
    const { blocks } = (await Promise.race([reading, stopped])).data;
    const lines = (blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
    return pageText(lines.map(({ text, bbox }) => ({ text, top: bbox.y0, bottom: bbox.y1 })));
  } finally {
    signal.removeEventListener('abort', stop);
    void starting
      .then((worker) => worker.terminate(), stop)
      .finally(() => urls.forEach((url) => URL.revokeObjectURL(url)));
  }
}
