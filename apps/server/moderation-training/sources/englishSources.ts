import {
  TSV,
  groupByEmotion,
  groupLines,
  readKosbi,
  readTable,
  type LineGroup,
} from './sourceFiles.ts';

function readDavidson(root: string): LineGroup[] {
  const rows = readTable(`${root}/hate-speech-and-offensive-language/data/labeled_data.csv`);
  return groupLines('davidson', rows, 'tweet', {
    reject: (row) => row.neither === '0',
    accept: (row) => row.neither === row.count,
  });
}

function readConvAbuse(root: string): LineGroup[] {
  // One row per annotation. A line is kept only when its annotators agree.
  const rows = readTable(`${root}/convabuse/1_full/ConvAbuseEMNLPfull.csv`);
  const getTextsRated = (ratings: string[]): Set<string | undefined> =>
    new Set(
      rows
        .filter((row) => ratings.some((rating) => row[`is_abuse.${rating}`] === '1'))
        .map((row) => row.user),
    );
  const abusiveTexts = getTextsRated(['-1', '-2', '-3']);
  const harmlessTexts = getTextsRated(['0', '1']);
  return groupLines('convabuse', rows, 'user', {
    reject: (row) => !harmlessTexts.has(row.user),
    accept: (row) => !abusiveTexts.has(row.user),
  });
}

function readDynaHate(root: string): LineGroup[] {
  const rows = readTable(
    `${root}/Dynamically-Generated-Hate-Speech-Dataset/Dynamically Generated Hate Dataset v0.2.3.csv`,
  );
  return groupLines('dynahate', rows, 'text', {
    reject: (row) => row.label === 'hate',
    accept: (row) => row.label === 'nothate',
  });
}

function readJigsaw(root: string): LineGroup[] {
  // This file also contains Davidson's tweets, most of which are dropped as duplicates.
  const rows = readTable(`${root}/profanity-check/profanity_check/data/clean_data.csv`);
  return groupLines('jigsaw', rows, 'text', {
    reject: (row) => row.is_offensive === '1',
    accept: (row) => row.is_offensive === '0',
  });
}

function readGoEmotions(root: string): LineGroup[] {
  const rows = ['train', 'dev', 'test'].flatMap((name) =>
    readTable(`${root}/GoEmotions-pytorch/data/original/${name}.tsv`, {
      ...TSV,
      columns: ['text', 'emotions'],
    }),
  );
  const emotionIdsBySource = {
    'goemotions-sad': [9, 12, 14, 16, 19, 24, 25],
    'goemotions-positive': [0, 5, 13, 15, 17, 18, 20, 21, 23],
    'goemotions-other': [1, 4, 6, 7, 8, 22, 26],
  };
  return groupByEmotion(rows, emotionIdsBySource, [2, 3, 10, 11]);
}

function readPlaces(root: string): LineGroup[] {
  const texts = readTable(`${root}/world-cities/data/world-cities.csv`).flatMap((row) => [
    `${row.name}, ${row.country}`,
    `${row.subcountry}, ${row.country}`,
  ]);
  return [{ source: 'geonames-place', label: 'accept', texts }];
}

function readHeldOutSources(root: string): LineGroup[] {
  // The odd-numbered templates were read while the rules were written, so they are not reported.
  const hateCheck = readTable(`${root}/hatecheck-data/test_suite_cases.csv`).filter(
    (row) => Number(row.templ_id) % 2 === 0,
  );
  const ethos = readTable(
    `${root}/Ethos-Hate-Speech-Dataset/ethos/ethos_data/Ethos_Dataset_Binary.csv`,
    { delimiter: ';' },
  );
  // This export of ISEAR marks each line break with "á".
  const isear = readTable(`${root}/py_isear_dataset/isear.csv`, {
    delimiter: '|',
    quote: false,
  }).map((row) => ({ text: row.SIT?.replaceAll('á', '') }));
  return [
    ...groupLines('hatecheck-threat', hateCheck, 'test_case', {
      reject: (row) => /^threat_/.test(row.functionality ?? ''),
    }),
    ...groupLines('hatecheck-identity', hateCheck, 'test_case', {
      accept: (row) => /^ident_/.test(row.functionality ?? ''),
    }),
    ...groupLines('hatecheck', hateCheck, 'test_case', {
      reject: (row) => row.label_gold === 'hateful',
      accept: (row) => row.label_gold === 'non-hateful',
    }),
    ...groupLines('surge', readTable(`${root}/toxicity/toxicity_en.csv`), 'text', {
      reject: (row) => row.is_toxic === 'Toxic',
      accept: (row) => row.is_toxic === 'Not Toxic',
    }),
    ...groupLines('ethos', ethos, 'comment', {
      reject: (row) => Number(row.isHate) >= 0.5,
      accept: (row) => Number(row.isHate) === 0,
    }),
    ...groupLines('isear-diary', isear, 'text'),
    ...groupLines(
      'happydb-diary',
      readTable(`${root}/claff-happydb/data/TRAIN/labeled_10k.csv`),
      'moment',
    ),
  ];
}

export function readEnglishSources(root: string): LineGroup[] {
  return [
    ...readDavidson(root),
    ...readConvAbuse(root),
    ...readDynaHate(root),
    ...readJigsaw(root),
    ...readGoEmotions(root),
    ...readKosbi(root, 'sentence_en'),
    ...readPlaces(root),
    ...readHeldOutSources(root),
  ];
}
