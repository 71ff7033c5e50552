import type { policies as englishPolicies } from '../en/policies';
import type { Translation } from '../translation';

export const policies: Translation<typeof englishPolicies> = {
  title: '규칙과 개인정보',
  contact: '문의',
  contactMessage: '궁금한 점이나 걱정되는 일, 이의 신청은 운영자에게 보내 주세요.',
  version: 'Moonline {{appVersion}}',
  rules: {
    title: '커뮤니티 규칙',
    sections: {
      honesty: {
        heading: '마음 그대로 적어 주세요',
        body: '기쁨도 지루함도, 슬픔도 화도 괜찮아요. 이 규칙은 공개하는 내용에만 적용되고, 나만 보기 로그는 검사하지 않아요.',
      },
      harm: {
        heading: '누구도 해치지 않기',
        body: '혐오, 괴롭힘, 협박, 성적인 내용, 불법적인 내용, 자해를 부추기는 말은 글로도 사진으로도 허용하지 않아요.',
      },
      anonymity: {
        heading: '서로의 익명을 지켜 주세요',
        body: '연락처, 광고, 스팸, 다른 사람의 신원이나 사생활이 드러나는 내용은 올리지 말아 주세요.',
      },
      enforcement: {
        heading: '선을 넘은 글을 만났다면',
        body: '신고하거나 차단해 주세요. 공개하는 글은 자동으로 검사하고, 세 명이 신고한 로그나 댓글은 운영자가 검토할 때까지 숨겨져요. 규칙을 어긴 계정은 공유 기능이 제한될 수 있어요.',
      },
    },
  },
  privacy: {
    title: '개인정보',
    sections: {
      identity: {
        heading: '이름 없이, 코드 하나로',
        body: '이름, 이메일, 전화번호를 묻지 않아요. 내 코드는 내가 쓴 댓글, 친구 공개 로그, 내가 처음 관측한 로그에 표시돼요. 전체 공개 로그에는 표시되지 않지만, 글쓴이를 차단한 사람은 차단 목록에서 그 코드를 볼 수 있어요.',
      },
      storage: {
        heading: '서버에 보관하는 것',
        body: '로그, 사진, 댓글, 좋아요, 간직한 로그, 친구, 차단, 신고, 소식, 별명, 언어를 보관하고, 알림을 켜면 기기 식별자도 보관해요. 네트워크 주소는 남용을 막기 위해 잠시만 보관해요. 나만 보기 로그는 다른 여행자에게 보이지 않지만, 종단 간 암호화는 아니어서 기술적으로는 서버 운영자가 읽을 수 있어요.',
      },
      location: {
        heading: '정확한 위치 대신 지역만',
        body: '휴대폰이 위치를 약 5km 단위로 어림한 뒤, 기기의 지도 서비스(iPhone은 Apple, Android는 주로 Google)에서 지역 이름을 받아 와요. Moonline에는 내가 고른 지역과 시간대만 전달돼요. 사진의 위치 정보는 올리기 전에 지워요.',
      },
      tracking: {
        heading: '광고도 추적도 없어요',
        body: '앱은 Moonline 서버, 휴대폰의 지도·알림 서비스, 직접 누른 링크에만 연결해요.',
      },
      control: {
        heading: '언제든 가져가거나 지울 수 있어요',
        body: '여행자 탭에서 로그를 내보내거나 계정을 삭제할 수 있어요. 삭제하면 쓴 내용이 모두 지워지지만, 운영자의 백업에는 보관 기간 동안 남을 수 있어요. 처음 관측한 로그에는 내 코드가 그대로 남고, 그 코드는 다시 발급되지 않아요.',
      },
    },
  },
};
