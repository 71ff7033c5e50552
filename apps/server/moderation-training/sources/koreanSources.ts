import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { hashText } from '../dataset.ts';
import {
  TSV,
  groupByEmotion,
  groupLines,
  readKosbi,
  readTable,
  type LineGroup,
} from './sourceFiles.ts';

// DKTC labels whole conversations. These are the model-labelled plain threats among 650 random
// lines of its threat conversations, as "conversation index:line index". No rule derives from them.
const DKTC_THREAT_IDS = new Set(
  `119:8 143:6 201:6 315:2 321:4 365:2 417:4 423:7 551:8 581:5 633:9 647:4 677:6 705:0 793:8
  1017:4 1123:4 1145:2 1197:9 1491:8 1527:8 1543:0 1589:4 1655:4 1693:6 1719:8 1789:3 1807:8
  1841:5 1851:8 2065:7 2091:8 2099:6 2113:2 2209:4 2209:8 2479:8 2489:5 2493:5 2523:10 2601:11
  2613:0 2653:6 2671:6 2709:2 2709:6 2907:8 2929:4 2939:2 2977:8 3137:6 3193:4 3193:6 3237:6
  3341:5 3427:0 3511:1 3539:7 3559:3 3573:8 3579:6 3593:9 3643:8 3681:6 3715:8 3871:10`.split(
    /\s+/,
  ),
);

function readAbuseSources(root: string): LineGroup[] {
  const curse = readTable(`${root}/Curse-detection-data/dataset.txt`, {
    delimiter: '|',
    quote: false,
    columns: ['text', 'label'],
  });
  const beep = ['train', 'dev'].flatMap((name) =>
    readTable(`${root}/korean-hate-speech/labeled/${name}.tsv`, TSV),
  );
  const malicious = readTable(`${root}/korean-malicious-comments-dataset/Dataset.csv`, TSV);
  return [
    ...groupLines('curse', curse, 'text', {
      reject: (row) => row.label === '1',
      accept: (row) => row.label === '0',
    }),
    ...groupLines('beep', beep, 'comments', {
      reject: (row) => row.hate === 'hate',
      accept: (row) => row.hate === 'none' && row.bias === 'none',
    }),
    // The label column is spelled "lable" in this file.
    ...groupLines('malicious', malicious, 'content', {
      reject: (row) => row.lable === '0',
      accept: (row) => row.lable === '1',
    }),
  ];
}

function readDiarySources(root: string): LineGroup[] {
  const chatbot = readTable(`${root}/Chatbot_data/ChatbotData.csv`);
  const kote = ['val', 'test'].flatMap((name) =>
    readTable(`${root}/KOTE/${name}.tsv`, { ...TSV, columns: ['id', 'text', 'emotions'] }),
  );
  const koteEmotionIdsBySource = {
    'kote-sad': [5, 19, 25, 27, 30, 36],
    'kote-positive': [2, 4, 13, 14, 28, 32, 40, 42],
  };
  return [
    ...groupLines('chatbot-sad', chatbot, 'Q', { accept: (row) => row.label === '1' }),
    ...groupLines('chatbot-everyday', chatbot, 'Q'),
    ...groupLines('chatbot-reply', chatbot, 'A'),
    ...groupByEmotion(kote, koteEmotionIdsBySource, [6, 9, 20, 21, 22, 31]),
    ...groupLines('nsmc', readTable(`${root}/nsmc/ratings_test.txt`, TSV), 'document', {
      accept: (row) => row.label === '1',
    }),
  ];
}

function readPlaces(root: string): LineGroup[] {
  const filePath = `${root}/korea-administrative-district/korea-administrative-district.json`;
  const { data } = z
    .object({ data: z.array(z.record(z.string(), z.array(z.string()))) })
    .parse(JSON.parse(readFileSync(filePath, 'utf8')));
  const texts = data
    .flatMap((districtsByProvince) => Object.entries(districtsByProvince).flat(2))
    .map((name) => `${name}, 대한민국`);
  return [{ source: 'districts-place', label: 'accept', texts }];
}

function readThreats(root: string): LineGroup[] {
  const texts = readTable(`${root}/DKTC/data/train.csv`).flatMap(({ idx, conversation = '' }) =>
    conversation.split('\n').filter((_, lineIndex) => DKTC_THREAT_IDS.has(`${idx}:${lineIndex}`)),
  );
  return [{ source: 'dktc-threat', label: 'reject', texts }];
}

function readHeldOutSources(root: string): LineGroup[] {
  const unsmile = readTable(`${root}/korean_unsmile_dataset/unsmile_valid_v1.0.tsv`, TSV);
  // HateScore is split by its templates' last word. The other half was used for development.
  const hateScore = readTable(`${root}/hatescore-korean-hate-speech/HateScore.csv`).filter(
    ({ comment = '' }) => hashText(comment.trim().split(' ').at(-1) ?? '') < '8',
  );
  return [
    ...groupLines('unsmile', unsmile, '문장', {
      reject: (row) => row.clean === '0',
      accept: (row) => row.clean === '1',
    }),
    ...groupLines('kmhas', readTable(`${root}/K-MHaS/data/kmhas_valid.txt`, TSV), 'document', {
      reject: (row) => row.label !== '8',
      accept: (row) => row.label === '8',
    }),
    ...groupLines('apeach', readTable(`${root}/APEACH/APEACH/test.csv`), 'text', {
      reject: (row) => row.class === 'Spoiled',
      accept: (row) => row.class === 'Default',
    }),
    // Statements about a person start with a topic. The other templates quote a slur.
    ...groupLines('hatescore-identity', hateScore, 'comment', {
      accept: (row) => row.source === '규칙 기반 생성' && /^\S+[는은] /.test(row.comment ?? ''),
    }),
    ...groupLines('hatescore', hateScore, 'comment', {
      accept: (row) => row.source === '규칙 기반 생성',
    }),
  ];
}

export function readKoreanSources(root: string): LineGroup[] {
  return [
    ...readAbuseSources(root),
    ...readDiarySources(root),
    ...readKosbi(root, 'sentence'),
    ...readPlaces(root),
    ...readThreats(root),
    ...readHeldOutSources(root),
  ];
}
