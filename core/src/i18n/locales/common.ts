export const en = {
    errors: {
        signedOut: 'Sign in to continue.',
        forbidden: 'Your role at this store does not allow this.',
        notFound: 'This was not found. It may have been removed.',
        invalidInput: '{{field}}: {{problem}}',
        malformedRequest: 'The request could not be read: {{cause}}',
        tooLarge: 'This is too large. The limit is {{limitKb, number}} KB.',
        tooFast: 'Too many tries. Wait a minute, then try again.',
        limitReached: 'The limit of {{limit, number}} has been reached.',
        badIdempotencyKey:
            'An Idempotency-Key has 1 to 100 visible ASCII characters.',
        keyReused:
            'This Idempotency-Key was already used for a different request.',
        localOnly:
            'This server runs in local mode, and answers only at its own address, with no proxy.',
        unavailable:
            'The server cannot reach or write to its database. Try again shortly.',
        unexpected: 'Something went wrong on the server. Try again.',
        tooManyToday:
            'The limit of {{limit, number}} in 24 hours has been reached. Try again later.',
        tooManyAtOnce:
            'Several large requests of yours are still under way. Try again in a moment.',
        serverFull:
            'The server is too busy. Clocking in and out still works. Try again shortly.',
    },
    problems: {
        required: 'Fill this in.',
        invalid: 'This value is not valid.',
        number: 'Enter a number, such as 10,320.',
        wholeNumber: 'Enter a whole number.',
        tooSmall: 'Enter {{limit, number}} or more.',
        tooBig: 'Enter {{limit, number}} or less.',
        tooShort: 'This needs at least {{limit, number}}.',
        tooLong: 'Use at most {{limit, number}} characters.',
        tooMany: 'Give at most {{limit, number}} items.',
        oneOf: 'Choose one of: {{choices}}.',
        characters: 'This holds a character that cannot be saved.',
        date: 'Enter a date that exists, such as 2027-03-08.',
        month: 'Enter a month that exists, such as 2027-03.',
        year: 'Enter a year from 1990 to 2099.',
        time: 'Enter a time, such as 09:30.',
        endBeforeStart: 'The end is before the start.',
        rangeTooLong: 'Choose a shorter period.',
        breakTooLong: 'The break must be shorter than the shift.',
        notZero: 'Enter an amount other than 0.',
        bizRegNo: 'A business registration number has 10 digits.',
        phone: 'Enter a phone number, such as 010-1234-5678.',
        inviteCode: 'A store code has 8 letters and digits.',
        ambiguousDot:
            'A dot can mean thousands or decimals. Leave it out, or use a comma: 12,000.',
        oneLine: 'Keep this to one line.',
        invisible: 'This holds only invisible characters.',
        breakOutside: 'The break must lie within the shift.',
        weekdayTwice: 'Give each weekday once.',
        monthOrYear: 'Give either a month or a year.',
    },
}

export const ko: typeof en = {
    errors: {
        signedOut: '로그인이 필요해요.',
        forbidden: '이 매장에서 이 작업을 할 권한이 없어요.',
        notFound: '찾을 수 없어요. 삭제되었을 수 있어요.',
        invalidInput: '{{field}}: {{problem}}',
        malformedRequest: '요청을 읽을 수 없어요: {{cause}}',
        tooLarge: '용량이 너무 커요. {{limitKb, number}}KB까지 보낼 수 있어요.',
        tooFast: '시도가 너무 많아요. 1분 뒤에 다시 해 주세요.',
        limitReached: '최대 {{limit, number}}개까지만 만들 수 있어요.',
        badIdempotencyKey: 'Idempotency-Key는 1~100자의 ASCII 문자여야 해요.',
        keyReused: '이 Idempotency-Key는 다른 요청에 이미 사용되었어요.',
        localOnly:
            '로컬 모드 서버는 프록시 없이 자기 주소로 온 요청에만 응답해요.',
        unavailable:
            '서버가 데이터베이스를 사용할 수 없어요. 잠시 후 다시 시도해 주세요.',
        unexpected: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
        tooManyToday:
            '24시간에 {{limit, number}}번까지만 할 수 있어요. 나중에 다시 해 주세요.',
        tooManyAtOnce:
            '앞서 보낸 큰 요청을 아직 처리하고 있어요. 잠시 후 다시 해 주세요.',
        serverFull:
            '서버에 접속이 몰리고 있어요. 출퇴근은 그대로 할 수 있어요. 잠시 후 다시 시도해 주세요.',
    },
    problems: {
        required: '입력해 주세요.',
        invalid: '올바르지 않은 값이에요.',
        number: '10,320처럼 숫자로 입력해 주세요.',
        wholeNumber: '소수점 없이 입력해 주세요.',
        tooSmall: '{{limit, number}} 이상으로 입력해 주세요.',
        tooBig: '{{limit, number}} 이하로 입력해 주세요.',
        tooShort: '최소 {{limit, number}}개가 필요해요.',
        tooLong: '{{limit, number}}자까지 입력할 수 있어요.',
        tooMany: '{{limit, number}}개까지 입력할 수 있어요.',
        oneOf: '다음 중에서 골라 주세요: {{choices}}',
        characters: '저장할 수 없는 문자가 들어 있어요.',
        date: '2027-03-08처럼 실제 있는 날짜를 입력해 주세요.',
        month: '2027-03처럼 실제 있는 달을 입력해 주세요.',
        year: '1990년부터 2099년까지만 입력할 수 있어요.',
        time: '09:30처럼 시각을 입력해 주세요.',
        endBeforeStart: '끝이 시작보다 앞서요.',
        rangeTooLong: '기간을 더 짧게 골라 주세요.',
        breakTooLong: '휴게 시간은 근무 시간보다 짧아야 해요.',
        notZero: '0이 아닌 금액을 입력해 주세요.',
        bizRegNo: '사업자등록번호는 숫자 10자리예요.',
        phone: '010-1234-5678처럼 전화번호를 입력해 주세요.',
        inviteCode: '매장 코드는 영문과 숫자 8자리예요.',
        ambiguousDot:
            '점은 천 단위인지 소수점인지 알 수 없어요. 12,000처럼 쉼표를 쓰거나 숫자만 입력해 주세요.',
        oneLine: '줄바꿈 없이 한 줄로 입력해 주세요.',
        invisible: '보이지 않는 문자만 들어 있어요.',
        breakOutside: '휴게 시간은 근무 시간 안에 있어야 해요.',
        weekdayTwice: '요일마다 한 번만 입력해 주세요.',
        monthOrYear: '달이나 연도 중 하나만 지정해 주세요.',
    },
}
