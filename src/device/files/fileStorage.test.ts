import { File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const PATH = 'trips/a/state.json';

/** Makes the nth move throw, as a kill would end the process there. */
async function writeUntilMove(moveNumber, text, beforeFailure = () => {}) {
  const { moveSync } = File.prototype;
  let moveCount = 0;
  const spy = jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (...parameters) {
    if (++moveCount < moveNumber) return moveSync.apply(this, parameters);
    beforeFailure();
    throw new Error('Process killed');
  });
  await expect(fileStorage.writeText(PATH, text)).rejects.toThrow('Process killed');
  spy.mockRestore();
}

function deleteTarget() {
  new File(Paths.document, PATH).delete();
}

beforeEach(() => fileStorage.deletePath('trips'));

it('reads a missing file as null and a missing directory as empty', async () => {
  expect(await fileStorage.readText(PATH)).toBeNull();
  expect(await fileStorage.listDirectory('trips')).toEqual([]);
});

it('replaces a file and leaves no temporary file', async () => {
  await fileStorage.writeText(PATH, 'first');
  await fileStorage.writeText(PATH, 'second');
  expect(await fileStorage.readText(PATH)).toBe('second');
  expect(new File(Paths.document, PATH).parentDirectory.list()).toHaveLength(1);
});

it('appends without reading the file', async () => {
  const readSpy = jest.spyOn(File.prototype, 'textSync');
  await fileStorage.appendText(PATH, 'a\n');
  await fileStorage.appendText(PATH, 'b\n');
  expect(readSpy).not.toHaveBeenCalled();
  expect(await fileStorage.readText(PATH)).toBe('a\nb\n');
});

it('deletes a file', async () => {
  await fileStorage.writeText(PATH, 'first');
  await fileStorage.deletePath(PATH);
  expect(await fileStorage.readText(PATH)).toBeNull();
});

describe('after a kill before the new content is staged', () => {
  it('keeps the previous content', async () => {
    await fileStorage.writeText(PATH, 'first');
    await writeUntilMove(1, 'second');
    expect(await fileStorage.readText(PATH)).toBe('first');
  });

  it('does not list the unfinished file', async () => {
    await writeUntilMove(1, 'first');
    expect(await fileStorage.listDirectory('trips/a')).toEqual([]);
  });
});

describe('after a kill between deleting the target and moving its replacement', () => {
  beforeEach(async () => {
    await fileStorage.writeText(PATH, 'first');
    await writeUntilMove(2, 'second', deleteTarget);
  });

  it('reads the new content', async () => {
    expect(await fileStorage.readText(PATH)).toBe('second');
  });

  it('lists the file under its own name', async () => {
    expect(await fileStorage.listDirectory('trips/a')).toEqual(['state.json']);
  });

  it('appends to the new content', async () => {
    await fileStorage.appendText(PATH, '!');
    expect(await fileStorage.readText(PATH)).toBe('second!');
  });

  it('does not restore the file once it is deleted', async () => {
    await fileStorage.deletePath(PATH);
    expect(await fileStorage.readText(PATH)).toBeNull();
  });
});
