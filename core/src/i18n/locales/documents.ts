export const en = {
    errors: {
        unsupportedFile:
            'This file is not a PDF or a photo. Use a PDF, JPEG, PNG, WebP or HEIC file.',
        tooManyDocuments:
            'One person can keep {{limit, number}} documents at a store. Delete one first.',
        filedByOwner:
            'The owner added this document, so only they can delete it.',
        contractKept:
            'The store must keep this contract, so only the owner can delete it.',
        uploadQuota:
            'One person can upload {{limit, number}} MB in 24 hours. Try again later.',
        storageQuota:
            'This owner’s stores can keep {{limit, number}} MB of documents. Delete some first.',
    },
}

export const ko: typeof en = {
    errors: {
        unsupportedFile:
            'PDF나 사진 파일이 아니에요. PDF, JPEG, PNG, WebP, HEIC 파일을 올려 주세요.',
        tooManyDocuments:
            '서류는 한 매장에서 한 사람당 {{limit, number}}개까지 보관할 수 있어요. 하나를 먼저 삭제해 주세요.',
        filedByOwner: '사장님이 올린 서류는 사장님만 삭제할 수 있어요.',
        contractKept:
            '근로계약서는 매장이 보관해야 해서 사장님만 삭제할 수 있어요.',
        uploadQuota:
            '한 사람이 24시간에 {{limit, number}}MB까지 올릴 수 있어요. 나중에 다시 해 주세요.',
        storageQuota:
            '한 사장님의 매장에 서류를 {{limit, number}}MB까지 보관할 수 있어요. 먼저 일부를 삭제해 주세요.',
    },
}
