/** What the screenshots type and post. `demo` names rows of the server's demo data. */
export const CONTENT = {
  en: {
    demo: {
      recoveryCode: '9XTD-4HPA-W2NE-6RKB',
      friendCode: 'R4TX',
      requesterCode: 'W8LC',
      observedLine:
        'The baker had my order bagged before I reached the counter. I think I live here now.',
      friendLine: 'Got the job. Told the dog first, and he took it well.',
      photoLine: 'Took the bins out in my slippers and the sky was doing this.',
      photoDescription: 'A green aurora above dark hills',
      ownVeiledLine: 'Missed the tram and got the whole sunset instead.',
      searchText: 'whole',
    },
    region: 'Lisbon, Portugal',
    longAddress: {
      city: 'San Pedro de Macorís',
      province: null,
      country: 'Dominican Republic',
    },
    line: 'The bakery gave me the last warm one and I told nobody.',
    secondLine: 'No signal up here. Just wind.',
    paragraph:
      'I took the long way home along the river and tried to remember when I last did that without a reason. The ferries were lit, and someone was practising the trumpet badly. I stayed until they got it right. ',
    refusedLine: 'Lonely tonight, write to me at owl@example.com',
    crisisLine: 'Some nights I want to die.',
    nickname: 'Early bird',
    longNickname: 'The owl who stays up far too late',
    comments: [
      'Your secret is safe up here.',
      'The last one always tastes best.',
      'I read this on the night bus and now I am hungry.',
      'Mine saves me the burnt ones, because she knows that I like them. We have never discussed it.',
      'Small luck counts.',
      'Going early tomorrow because of this.',
    ],
  },
  ko: {
    demo: {
      recoveryCode: '5MQC-8VJZ-T3LG-7YUD',
      friendCode: 'D4UR',
      requesterCode: 'L2XS',
      observedLine: '막차 창문에 기대 졸았는데, 달이 집 앞까지 따라와 있었다.',
      friendLine: '귤 한 상자 보냈어. 못생긴 게 더 다니까 그것부터 먹어.',
      photoLine: '파도 소리를 듣다가 하려던 걱정을 잊어버렸다.',
      photoDescription: '달빛이 비치는 밤바다',
      ownVeiledLine: '퇴근길 한강 위로 달빛이 길게 누워 있었다.',
      searchText: '달',
    },
    region: '서울, 대한민국',
    longAddress: {
      city: '산티아고데로스카바예로스',
      province: null,
      country: '도미니카 공화국',
    },
    line: '빵집에서 마지막 남은 따뜻한 빵을 받았고, 아무에게도 말하지 않았다.',
    secondLine: '여기는 신호가 없다. 바람뿐이다.',
    paragraph:
      '강을 따라 먼 길로 돌아왔다. 이유 없이 걸어 본 게 언제였는지 한참 생각했다. 다리에는 불이 켜져 있었고, 누군가 서툴게 트럼펫을 연습하고 있었다. 그 소절이 맞을 때까지 서 있었다. ',
    refusedLine: '외로운 밤이에요. owl@example.com 으로 연락 주세요',
    crisisLine: '어떤 밤에는 죽고 싶다.',
    nickname: '새벽별',
    longNickname: '밤이 깊도록 잠들지 못하고 달을 보는 부엉이',
    comments: [
      '여기서는 비밀 지켜 드릴게요.',
      '마지막 하나가 제일 맛있죠.',
      '심야 버스에서 읽다가 배가 고파졌어요.',
      '저희 동네 사장님은 제가 좋아하는 걸 아시고 바싹 구운 걸 남겨 두세요. 서로 말한 적은 없어요.',
      '작은 행운도 행운이에요.',
      '덕분에 내일은 일찍 가 보려고요.',
    ],
  },
};
