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
// lines of its odd-numbered threat conversations, as "conversation index:line index".
const DKTC_THREAT_IDS = new Set(
  `75:8 75:12 273:2 273:8 315:9 375:6 439:3 551:0 571:10 597:2 641:4 649:10 709:8 787:8 803:3
  841:9 937:3 1059:2 1073:0 1073:4 1073:8 1085:8 1089:8 1103:4 1109:8 1113:9 1129:6 1197:7
  1285:3 1303:3 1343:8 1361:3 1681:6 1753:2 1837:4 1841:7 1935:8 1983:4 1983:6 2033:4 2249:5
  2249:7 2713:8 2859:7 3183:6 3199:3 3265:8 3287:6 3299:3 3383:0 3499:6 3525:7 3587:0 3611:6
  3613:0 3775:0`.split(/\s+/),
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
